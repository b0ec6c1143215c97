import type { Icon as IconGlyph } from 'phosphor-react-native';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorToken } from '../theme';

export type { IconGlyph };

/** Phosphor's fill weight puts these line glyphs in a box or a wedge, so they are drawn bold. */
const LINE_GLYPHS = new Set([
  ArrowCounterClockwiseIcon,
  CaretLeftIcon,
  CaretRightIcon,
  CheckIcon,
  DotsThreeIcon,
  ListBulletsIcon,
  MagnifyingGlassIcon,
  MinusIcon,
  PlusIcon,
  TextAaIcon,
  XIcon,
]);

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorToken;
}

export function Icon({ glyph: Glyph, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={LINE_GLYPHS.has(Glyph) ? 'bold' : 'fill'} />
    </View>
  );
}
