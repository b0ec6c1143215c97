import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, typography, type ColorToken, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

/** Like the system's own headings, these grow less, so that a word still fits one line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[styles[variant], styles[align], colorStyles[color], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
