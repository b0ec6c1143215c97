import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';
import { useTheme } from '../../../theme';

/** An arrow that points up at a Kaaba marker on the rim of CompassDial. */
export function CompassNeedle({ width, isAligned }: ArtProps & { isAligned: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <ArtCanvas width={width}>
      <Path d="M100 41L86 108L100 100Z" fill={isAligned ? colors.primary : colors.accent} />
      <Path
        d="M100 41L114 108L100 100Z"
        fill={isAligned ? colors.primaryShadow : colors.accentShadow}
      />
      <Circle cx="100" cy="14" r="13" fill="#FFF4D6" />
      <Rect x="93" y="7" width="14" height="14" rx="1.5" fill="#16181D" />
      <Rect x="93" y="10.5" width="14" height="2.2" fill="#E9C468" />
      <Rect x="101.5" y="15.5" width="3" height="4.5" rx="0.5" fill="#E9C468" />
    </ArtCanvas>
  );
}
