import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function SkylineArt({ width, color }: ArtProps & { color: string }): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={100}>
      <G fill={color}>
        <Path d="M76 62c-6 -21.6 14.3 -26.4 24 -38.4c9.6 12 30 16.7 24 38.4Z" />
        <Path d="M46 76c-3 -10.8 7.1 -13.2 12 -19.2c4.8 6 15 8.3 12 19.2Z" />
        <Path d="M130 76c-3 -10.8 7.1 -13.2 12 -19.2c4.8 6 15 8.3 12 19.2Z" />
        <Path d="M74 61h52v15h32v24H42V76h32ZM99 14h2v12h-2Z" />
        <Path d="M24 100V40h-2.5v-4h3V28L28 18l3.5 10v8h3v4h-2.5V100Z" />
        <Path d="M168 100V40h-2.5v-4h3V28L172 18l3.5 10v8h3v4h-2.5V100Z" />
      </G>
    </ArtCanvas>
  );
}
