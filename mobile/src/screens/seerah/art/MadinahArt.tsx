import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

const PALM_TRANSFORMS = [
  'translate(34 108)',
  'translate(158 104) scale(-1.1 1.1)',
  'translate(180 109) scale(0.7)',
];

/** The first mosque of Madinah, of mud brick and palm fronds, among date palms. */
export function MadinahArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={120}>
      <Circle cx={92} cy={30} r={24} fill="#E9C468" opacity={0.3} />
      <Circle cx={92} cy={30} r={15} fill="#E9C468" />
      <Ellipse cx={100} cy={108} rx={99} ry={10} fill="#E6C892" />
      {PALM_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Path d="M-4 0q3-28 0-54h5q5 26 3 54Z" fill="#9C6335" />
          <Path
            d="M-2-54q-18-4-23 14q10-10 23-14q18-4 23 14q-10-10-23-14q-7-12 0-22q7 10 0 22Z"
            fill="#25774A"
          />
          <Path d="M-2-54q-10-18-26-8q14 1 26 8q10-18 26-8q-14 1-26 8Z" fill="#2F9159" />
          <Circle cx={-6} cy={-49} r={3} fill="#E8A33D" />
          <Circle cx={3} cy={-49} r={3} fill="#E8A33D" />
        </G>
      ))}
      <Path d="M54 74h70v36H54Z" fill="#D2A56B" />
      <Path d="M124 74l22-3v35l-22 4Z" fill="#B57A45" />
      <Path d="M49 76l6-10h68l22-2l6 9l-27 3Z" fill="#9C6335" />
      <Path d="M81 110V93a8 8 0 0 1 16 0v17ZM63 86h7v9h-7ZM108 86h7v9h-7Z" fill="#6E4423" />
      <Path
        d="M60 68l-2 6M70 68l-1 6M80 68v6M90 68v6M100 68v6M110 68l1 6M119 68l1 6M60 103h9M108 102h10"
        stroke="#E6C892"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </ArtCanvas>
  );
}
