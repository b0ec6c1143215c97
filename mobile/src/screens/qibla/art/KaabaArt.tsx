import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';

export function KaabaArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Circle cx="100" cy="100" r="98" fill="#E9C468" opacity={0.08} />
      <Circle cx="100" cy="100" r="86" fill="#E9C468" opacity={0.16} />
      <Circle cx="100" cy="100" r="74" fill="#FFF4D6" />
      <Path
        d="M44 128V84h-2v-4h3v-8l3-10l3 10v8h3v4h-2v44ZM148 128V84h-2v-4h3v-8l3-10l3 10v8h3v4h-2v44ZM52 110h96v18H52Z"
        fill="#F3DDAE"
      />
      <Path d="M31.5 128a74 74 0 0 0 137 0Z" fill="#FFFBF1" />
      <Ellipse cx="100" cy="143" rx="52" ry="12" fill="#EADFC4" />
      <Path d="M62 134l30 8l46-7v5l-46 8l-30-9Z" fill="#C9C1AC" />
      <Path d="M63 72l29-8v79l-29-8Z" fill="#16181D" />
      <Path d="M92 64l45 7v65l-45 7Z" fill="#2B2F38" />
      <Path d="M63 84l29-6v8l-29 5Z" fill="#C79E35" />
      <Path d="M92 78l45 5v7l-45-4ZM102 106h13v25l-13 2Z" fill="#E9C468" />
      <Path d="M108 106h1v26h-1Z" fill="#C79E35" />
    </ArtCanvas>
  );
}
