import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { SettingsButton } from './SettingsButton';
import { Text } from './Text';

/** The header of a role's top-level screen. */
export function TabHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
