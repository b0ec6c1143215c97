import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function QuranStandArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Circle cx={100} cy={104} r={76} fill="#E9C468" opacity={0.2} />
      <Ellipse cx={100} cy={172} rx={62} ry={6} fill="#E6C892" />
      <Path d="M160 92l6 12L62 172H42Z" fill="#9C6335" />
      <Path d="M40 92l-6 12l104 68h20Z" fill="#B57A45" />
      <Path d="M100 132L34 92l16-34l50 30l50-30l16 34Z" fill="#2A7D4F" />
      <Path d="M100 124Q78 98 43 88l16-38q28 8 41 32Z" fill="#FFF4D6" />
      <Path d="M100 124q22-26 57-36l-16-38q-28 8-41 32Z" fill="#FFFFFF" />
      <Path
        d="M63 62q18 7 29 24M59 72q20 7 33 25M55 82q22 8 37 26M137 62q-18 7-29 24M141 72q-20 7-33 25M145 82q-22 8-37 26"
        fill="none"
        stroke="#C79E35"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M97 122h6v26l-3-4l-3 4Z" fill="#C8577A" />
      <Circle cx={100} cy={46} r={4} fill="#E9C468" />
    </ArtCanvas>
  );
}
