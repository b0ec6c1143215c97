import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import pathByGlyph from '../data/glyphs.json';
import { useTheme, type ColorToken } from '../theme';

/** A Phosphor icon's name. To add one, list it in scripts/buildGlyphs.ts. */
export type IconGlyph = keyof typeof pathByGlyph;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorToken;
}

export function Icon({ glyph, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 256 256">
        <Path d={pathByGlyph[glyph]} fill={colors[color]} />
      </Svg>
    </View>
  );
}
