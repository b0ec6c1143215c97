import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes, spacing, type ColorToken } from '../theme';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  disabled = false,
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="captionStrong" color={disabled ? 'textSecondary' : color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  pressed: { opacity: 0.6 },
});
