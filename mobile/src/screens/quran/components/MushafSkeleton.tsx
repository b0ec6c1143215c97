import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme';

export function MushafSkeleton(): ReactNode {
  return (
    <Skeleton
      blocks={[styles.heading, styles.shortLine, 32, 32, 32, styles.shortLine]}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xxl, padding: spacing.md },
  heading: { height: 54, borderRadius: spacing.sm },
  shortLine: { alignSelf: 'center', width: '55%', height: 32 },
});
