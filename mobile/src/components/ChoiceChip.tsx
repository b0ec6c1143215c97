import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../theme';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several chips can be selected together. */
  role?: 'radio' | 'checkbox';
  /** For a chip whose width is set by a grid and not by its label. */
  hasNarrowPadding?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  hasNarrowPadding = false,
  accessibilityLabel = label,
  style,
}: ChoiceChipProps): ReactNode {
  return (
    <RaisedPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      hasBorder
      surfaceColor={isSelected ? 'primary' : 'surface'}
      edgeColor={isSelected ? 'primaryShadow' : 'border'}
      borderRadius={radii.tile}
      style={[styles.chip, style]}
      surfaceStyle={[styles.surface, hasNarrowPadding && styles.narrowPadding]}
    >
      <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'textPrimary'} align="center">
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center' },
  surface: {
    minHeight: sizes.touchTarget - 2,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  narrowPadding: { paddingHorizontal: spacing.xs },
});
