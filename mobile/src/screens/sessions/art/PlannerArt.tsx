import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

export function PlannerArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={170}>
      <Circle cx={100} cy={86} r={78} fill="#E9C468" opacity={0.2} />
      <Ellipse cx={100} cy={146} rx={74} ry={7} fill="#E6C892" />
      <Rect x={40} y={44} width={104} height={101} rx={14} fill="#C79E35" />
      <Rect x={40} y={40} width={104} height={100} rx={14} fill="#FFF9EA" />
      <Path d="M40 66V54q0-14 14-14h76q14 0 14 14v12Z" fill="#2A7D4F" />
      <Path d="M66 32v16M118 32v16" stroke="#C79E35" strokeWidth={7} strokeLinecap="round" />
      <Path
        d="M58 82h4M102 82h4M124 82h4M58 102h4M80 102h4M102 102h4M124 102h4M58 122h4M80 122h4"
        stroke="#EADFC4"
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M82 71l3.2 3.2h4.6v4.6L93 82l-3.2 3.2v4.6h-4.6L82 93l-3.2-3.2h-4.6v-4.6L71 82l3.2-3.2v-4.6h4.6Z"
        fill="#E9C468"
      />
      <Circle cx={104} cy={122} r={8} fill="#C8577A" />
      <Path
        d="M152 122c-14-6-20-18-19-30c13 4 20 16 19 30ZM152 122c14-6 21-16 22-28c-14 3-22 14-22 28Z"
        fill="#2A7D4F"
      />
      <Path d="M152 122c-8-14-7-30 1-44c8 14 7 30-1 44Z" fill="#5DB673" />
      <Path d="M137 122h30l-4 25h-22Z" fill="#B57A45" />
      <Rect x={134} y={118} width={36} height={8} rx={4} fill="#9C6335" />
      <Circle cx={26} cy={58} r={4} fill="#E9C468" />
      <Circle cx={168} cy={46} r={3} fill="#E9C468" />
    </ArtCanvas>
  );
}
