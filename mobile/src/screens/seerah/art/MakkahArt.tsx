import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

/** The Kaaba among the hills of Makkah. */
export function MakkahArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={120}>
      <Circle cx={112} cy={30} r={24} fill="#E9C468" opacity={0.3} />
      <Circle cx={112} cy={30} r={15} fill="#E9C468" />
      <Path d="M6 106L34 58l10 9l20-41l44 80Z" fill="#D2A56B" />
      <Path d="M64 26l44 80H74l-6-30l5-14Z" fill="#B57A45" />
      <Path d="M98 106l46-64l16 27l9-8l25 45Z" fill="#D2A56B" />
      <Path d="M144 42l16 27l9-8l25 45h-40l-8-26l4-12Z" fill="#B57A45" />
      <Ellipse cx={100} cy={108} rx={99} ry={10} fill="#E6C892" />
      <Path d="M76 70l28 4v38l-28-5Z" fill="#2B3646" />
      <Path d="M104 74l22-5v37l-22 6Z" fill="#121A26" />
      <Path d="M76 70l23-4l27 3l-22 5Z" fill="#465469" />
      <Path d="M76 77l28 4l22-5v4l-22 5l-28-4ZM92 91l7 1v14l-7-1Z" fill="#E9C468" />
      <Path
        d="M40 110q-3-12-13-10q7 3 13 10q-3-14 2-19q3 9-2 19q5-11 14-9q-8 3-14 9Z"
        fill="#2F9159"
      />
      <Path
        d="M160 111q-2-9-10-8q6 3 10 8q-2-11 2-15q2 7-2 15q4-9 11-7q-6 2-11 7Z"
        fill="#2F9159"
      />
    </ArtCanvas>
  );
}
