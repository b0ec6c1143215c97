import type { ReactNode } from 'react';
import { fonts } from '../../theme';
import { Text, type TextProps } from '../Text';

/** Amiri Quran stacks pause marks above the vowels; a lower ratio clips them. */
const LINE_HEIGHT_RATIO = 2.5;

export function calculateQuranLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/** `fontSize` is final: the system font scale is not applied to it. */
export function QuranText({
  fontSize,
  style,
  ...props
}: Omit<TextProps, 'variant'> & { fontSize: number }): ReactNode {
  const lineHeight = calculateQuranLineHeight(fontSize);
  return (
    <Text
      accessibilityLanguage="ar"
      allowFontScaling={false}
      align="center"
      style={[{ fontFamily: fonts.quran, fontSize, lineHeight, writingDirection: 'rtl' }, style]}
      {...props}
    />
  );
}
