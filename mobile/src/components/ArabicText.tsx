import type { ReactNode } from 'react';
import { fonts } from '../theme';
import { Text, type TextProps } from './Text';

/** Leaves room for stacked vowel marks above and below the letters. */
const LINE_HEIGHT_RATIO = 2;

/** Arabic outside the Quran, and Urdu. */
export function ArabicText({
  fontSize = 28,
  align = 'center',
  style,
  ...props
}: Omit<TextProps, 'variant'> & { fontSize?: number }): ReactNode {
  return (
    <Text
      accessibilityLanguage="ar"
      align={align}
      style={[
        {
          fontFamily: fonts.arabic,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
          writingDirection: 'rtl',
        },
        style,
      ]}
      {...props}
    />
  );
}
