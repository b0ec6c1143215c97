import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

/** The Kaaba among the hills of Makkah. */
export function MakkahArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={120}>
      <Circle cx={112} cy={30} r={24} fill="#E9C468" opacity={0.3} />
      <Circle cx={112} cy={30} r={15} fill="#E9C468" />
      <Path d="M6 106q8-30 20-38q8-4 14-2q6-26 18-28q10-1 16 14q12 0 20 20l14 34Z" fill="#D2A56B" />
      <Path d="M58 38q10-1 16 14q12 0 20 20l14 34H62q8-22 2-36q4-16-6-32Z" fill="#B57A45" />
      <Path d="M98 106l16-36q8-8 16-8q8-14 18-11q8 3 13 19q12-3 19 8q9 14 14 28Z" fill="#D2A56B" />
      <Path d="M148 51q8 3 13 19q12-3 19 8q9 14 14 28h-36q2-16-6-26q3-14-4-29Z" fill="#B57A45" />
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
