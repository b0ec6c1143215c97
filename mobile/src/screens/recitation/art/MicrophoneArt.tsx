import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

export function MicrophoneArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Circle cx={100} cy={100} r={92} fill="#9B82DB" opacity={0.2} />
      <G fill="none" strokeLinecap="round">
        <Path d="M60 96a40 40 0 0 0 80 0M100 137v20" stroke="#C79E35" strokeWidth={8} />
        <Path d="M42 74v36M26 84v16M158 74v36M174 84v16" stroke="#9B82DB" strokeWidth={7} />
      </G>
      <Rect x={70} y={154} width={60} height={13} rx={6.5} fill="#E9C468" />
      <Rect x={73} y={32} width={54} height={91} rx={27} fill="#7C5FC4" />
      <Path d="M100 32a27 27 0 0 1 27 27v37a27 27 0 0 1-27 27Z" fill="#6A4DB0" />
      <Path d="M73 88h54v8H73Z" fill="#E9C468" />
      <Path
        d="M100 49l4.4 4.4h6.2v6.2L115 64l-4.4 4.4v6.2h-6.2L100 79l-4.4-4.4h-6.2v-6.2L85 64l4.4-4.4v-6.2h6.2Z"
        fill="#FFF4D6"
      />
      <Path d="M150 36l3 8l8 3l-8 3l-3 8l-3-8l-8-3l8-3Z" fill="#E9C468" />
      <Circle cx={52} cy={50} r={4} fill="#E9C468" />
    </ArtCanvas>
  );
}
