import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { spacing } from '../theme';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates `subtitle`, which otherwise wraps without a limit. */
  subtitleLineCount?: number;
  /** A small upper-case line above the title. */
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that ListRow, OptionCard and SwitchRow share. */
export function RowContent({
  title,
  subtitle,
  subtitleLineCount,
  overline,
  leading,
  trailing,
}: RowContentProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      {leading}
      <View style={isTextLarge ? styles.wideText : styles.text}>
        {overline ? (
          <Text variant="label" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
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
  // With large text, a wide `trailing` moves to a second line.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideText: { flexGrow: 1, flexBasis: '50%' },
});
