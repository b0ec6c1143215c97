import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** `label` is the small upper-case form that stands above a ListGroup. */
  variant?: 'subheading' | 'label';
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'subheading',
  detail,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'textSecondary' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1 },
});
