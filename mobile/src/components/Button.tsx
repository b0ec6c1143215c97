import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, useTheme, type ColorToken } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { surface: 'primary', edge: 'primaryShadow', content: 'onPrimary' },
  secondary: { surface: 'surface', edge: 'border', content: 'primary' },
  accent: { surface: 'accent', edge: 'accentShadow', content: 'onAccent' },
  danger: { surface: 'error', edge: 'errorShadow', content: 'onPrimary' },
  secondaryDanger: { surface: 'surface', edge: 'border', content: 'error' },
  disabled: { surface: 'disabled', edge: 'disabledShadow', content: 'textSecondary' },
} as const satisfies Record<string, Record<string, ColorToken>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: 'regular' | 'small';
  icon?: IconGlyph;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surface, edge, content } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <RaisedPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      surfaceColor={surface}
      edgeColor={edge}
      style={[styles.button, style]}
      surfaceStyle={[styles.surface, styles[size]]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && (
        <Icon glyph={icon} color={content} size={size === 'small' ? 18 : 20} />
      )}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'subheading'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button - sizes.raisedEdge, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget - 2, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
