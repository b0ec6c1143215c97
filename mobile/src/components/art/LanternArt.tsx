import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function LanternArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Circle cx="100" cy="110" r="72" fill="#E9C468" opacity={0.18} />
      <Circle cx="100" cy="110" r="52" fill="#E9C468" opacity={0.22} />
      <Circle cx="100" cy="34" r="8" fill="none" stroke="#C79E35" strokeWidth="4" />
      <Path d="M74 76c0-18 18-22 26-36c8 14 26 18 26 36Z" fill="#2A7D4F" />
      <Path d="M70 82h60l-8 62H78Z" fill="#C79E35" />
      <Path
        d="M90 140v-34q0-10 10-17q10 7 10 17v34ZM76 90h9v50h-3ZM124 90h-9v50h3Z"
        fill="#FFF4D6"
      />
      <Path d="M100 112c8 10 7 20 0 20s-8-10 0-20Z" fill="#F0A23B" />
      <Rect x="65" y="74" width="70" height="9" rx="4.5" fill="#1B5E3A" />
      <Rect x="73" y="143" width="54" height="8" rx="4" fill="#1B5E3A" />
      <Path d="M86 151h28l9 15H77Z" fill="#2A7D4F" />
      <Path
        d="M40 53L41.3 56.8L44.9 55.1L43.2 58.7L47 60L43.2 61.3L44.9 64.9L41.3 63.2L40 67L38.7 63.2L35.1 64.9L36.8 61.3L33 60L36.8 58.7L35.1 55.1L38.7 56.8Z"
        fill="#E9C468"
      />
      <Path
        d="M162 69L163 71.7L165.5 70.5L164.3 73L167 74L164.3 75L165.5 77.5L163 76.3L162 79L161 76.3L158.5 77.5L159.7 75L157 74L159.7 73L158.5 70.5L161 71.7Z"
        fill="#E9C468"
      />
      <Path
        d="M156 152L157.1 155.2L160.2 153.8L158.8 156.9L162 158L158.8 159.1L160.2 162.2L157.1 160.8L156 164L154.9 160.8L151.8 162.2L153.2 159.1L150 158L153.2 156.9L151.8 153.8L154.9 155.2Z"
        fill="#E9C468"
      />
    </ArtCanvas>
  );
}
