import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function OasisArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={110}>
      <Ellipse cx="100" cy="80" rx="92" ry="24" fill="#E6C892" />
      <Path
        d="M44 68Q36.6 34 13.3 45Q16.5 48.6 18.9 51.4L22.6 48.2L20.3 53.1L23 55.6L29.2 52.3L25.2 57.3Q34.7 62.2 44 68Z"
        fill="#1F6B43"
      />
      <Path
        d="M44 68Q51.4 34 74.7 45Q71.5 48.6 69.1 51.4L65.4 48.2L67.7 53.1L65 55.6L58.8 52.3L62.8 57.3Q53.3 62.2 44 68Z"
        fill="#2F9159"
      />
      <Path
        d="M44 68Q31 33.9 47.6 18.2Q50.9 22.8 52.9 27.7L47.8 30.7L53.8 31.2L54.3 37.2L46.8 41.1L54 41.6Q49.2 55.7 44 68Z"
        fill="#5DB86F"
      />
      <Path
        d="M158 70Q152.9 46.4 136.7 54.1Q138.9 56.6 140.6 58.5L143.2 56.3L141.6 59.7L143.4 61.4L147.8 59.1L145 62.6Q151.6 66 158 70Z"
        fill="#1F6B43"
      />
      <Path
        d="M158 70Q163.1 46.4 179.3 54.1Q177.1 56.6 175.4 58.5L172.8 56.3L174.4 59.7L172.6 61.4L168.2 59.1L171 62.6Q164.4 66 158 70Z"
        fill="#2F9159"
      />
      <Path
        d="M158 70Q149 46.4 160.5 35.5Q162.8 38.7 164.2 42.1L160.6 44.2L164.8 44.5L165.1 48.7L160 51.4L164.9 51.8Q161.6 61.5 158 70Z"
        fill="#5DB86F"
      />
      <Ellipse cx="100" cy="80" rx="76" ry="16" fill="#7CCBE8" />
      <Path
        d="M62 78h26M108 85h30M116 74h14"
        stroke="#fff"
        strokeWidth="3"
        strokeLinecap="round"
        opacity={0.8}
      />
      <Ellipse cx="30" cy="94" rx="13" ry="8" fill="#B9AE9A" />
      <Ellipse cx="46" cy="99" rx="8" ry="5" fill="#CFC5B1" />
    </ArtCanvas>
  );
}
