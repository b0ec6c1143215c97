import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles, radii, sizes, type ColorToken } from '../theme';
import { Icon, type IconGlyph } from './Icon';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  disabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.border, transform: [{ translateY: 2 }] },
  disabled: { opacity: 0.4 },
}));
