import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

export function EnvelopeArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={160}>
      <Circle cx={100} cy={82} r={74} fill="#E9C468" opacity={0.2} />
      <Path d="M42 72l58-42l58 42v50H42Z" fill="#1B5E3A" />
      <Rect x={58} y={32} width={84} height={80} rx={8} fill="#FFF4D6" />
      <Path
        d="M100 44l5.9 5.9h8.2v8.2l5.9 5.9l-5.9 5.9v8.2h-8.2L100 84l-5.9-5.9h-8.2v-8.2L80 64l5.9-5.9v-8.2h8.2Z"
        fill="#E9C468"
      />
      <Circle cx={100} cy={64} r={7} fill="#2A7D4F" />
      <Path d="M42 72l58 36l58-36v54q0 10-10 10H52q-10 0-10-10Z" fill="#2A7D4F" />
      <Path d="M45 133l49-32q6-4 12 0l49 32q-3 3-7 3H52q-4 0-7-3Z" fill="#3F9C64" />
      <Circle cx={30} cy={44} r={4} fill="#E9C468" />
      <Circle cx={172} cy={52} r={3} fill="#E9C468" />
    </ArtCanvas>
  );
}
