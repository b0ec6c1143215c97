import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function PalmShootsArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Path
        d="M100 150Q104.6 94 140.3 96.2Q138.2 103 136 108.8L128.6 107L134.2 112.5L130.6 118.5L119.8 117.4L127.4 122.9Q113.3 136.4 100 150Z"
        fill="#1F6B43"
      />
      <Path
        d="M100 150Q95.4 94 59.7 96.2Q61.8 103 64 108.8L71.4 107L65.8 112.5L69.4 118.5L80.2 117.4L72.6 122.9Q86.7 136.4 100 150Z"
        fill="#1F6B43"
      />
      <Path
        d="M100 150Q124.1 102.8 158 132.9Q149.8 134.6 143.4 136.3L139.5 130.3L139.6 137.4L134 139.3L127.1 132.5L130 140.5Q114.8 143.8 100 150Z"
        fill="#2F9159"
      />
      <Path
        d="M100 150Q75.9 102.8 42 132.9Q50.2 134.6 56.6 136.3L60.5 130.3L60.4 137.4L66 139.3L72.9 132.5L70 140.5Q85.2 143.8 100 150Z"
        fill="#2F9159"
      />
      <Path
        d="M100 150Q85.4 96 111.1 75.8Q114.8 82.8 116.8 90.1L109.3 93.8L117.5 95.2L117.4 104L106.7 109.2L116.4 110.6Q108.4 131.5 100 150Z"
        fill="#5DB86F"
      />
      <Path d="M38 184q62-30 124 0q3 4-4 4H42q-7 0-4-4Z" fill="#E6C892" />
      <Ellipse cx="70" cy="182" rx="5" ry="1.8" fill="#D2AE6E" />
      <Ellipse cx="132" cy="183" rx="4" ry="1.6" fill="#D2AE6E" />
      <Path d="M90 162L87.5 146Q100 151 112.5 146L110 162Q100 167 90 162Z" fill="#B57A45" />
      <Path d="M89.6 177L87 161Q100 166 113 161L110.4 177Q100 182 89.6 177Z" fill="#9C6335" />
    </ArtCanvas>
  );
}
