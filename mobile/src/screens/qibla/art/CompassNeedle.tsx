import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';
import { useTheme } from '../../../theme';

/** An arrow that points up from the centre of CompassDial. */
export function CompassNeedle({ width, isAligned }: ArtProps & { isAligned: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <ArtCanvas width={width}>
      <Path d="M100 41L86 108L100 100Z" fill={isAligned ? colors.primary : colors.accent} />
      <Path
        d="M100 41L114 108L100 100Z"
        fill={isAligned ? colors.primaryShadow : colors.accentShadow}
      />
    </ArtCanvas>
  );
}
