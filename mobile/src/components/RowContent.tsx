import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** A small upper-case line above the title. */
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that ListRow, OptionCard and SwitchRow share. */
export function RowContent({
  title,
  subtitle,
  overline,
  leading,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        {overline ? (
          <Text variant="label" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
