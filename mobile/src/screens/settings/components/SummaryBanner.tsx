import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SceneCard } from '../../../components/SceneCard';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

export function SummaryBanner({ message, art }: { message: string; art: ReactNode }): ReactNode {
  return (
    <SceneCard contentStyle={styles.content}>
      <Text variant="subheading" style={styles.message}>
        {message}
      </Text>
      {art}
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  message: { flex: 1, alignSelf: 'center', marginBottom: spacing.xl },
});
