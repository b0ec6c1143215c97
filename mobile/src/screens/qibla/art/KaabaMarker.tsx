import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

export function KaabaMarker({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Circle cx="100" cy="100" r="100" fill="#FFF4D6" />
      <Path d="M44 52l44-12v120l-44-12Z" fill="#16181D" />
      <Path d="M88 40l68 11v98l-68 11Z" fill="#2B2F38" />
      <Path d="M44 70l44-9v14l-44 7Z" fill="#C79E35" />
      <Path d="M88 61l68 8v12l-68-6ZM106 104h22v38l-22 3Z" fill="#E9C468" />
    </ArtCanvas>
  );
}
