import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { LanternArt } from './art/LanternArt';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  art?: ReactNode;
  /** The next step, usually one Button. */
  action?: ReactNode;
}

export function EmptyState({
  title,
  message,
  art = <LanternArt width={140} />,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {art}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  action: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
