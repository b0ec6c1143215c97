import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function PalmRootsArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Path
        d="M100 174Q89.5 125.6 56.3 141.3Q60.8 146.4 64.2 150.4L69.6 145.9L66.3 152.8L70.1 156.4L79 151.7L73.2 158.8Q86.8 165.7 100 174Z"
        fill="#1F6B43"
      />
      <Path
        d="M100 174Q110.5 125.6 143.7 141.3Q139.2 146.4 135.8 150.4L130.4 145.9L133.7 152.8L129.9 156.4L121 151.7L126.8 158.8Q113.2 165.7 100 174Z"
        fill="#2F9159"
      />
      <Path
        d="M100 174Q81.5 125.5 105.2 103.1Q109.9 109.7 112.7 116.7L105.3 120.9L113.9 121.6L114.6 130.2L104 135.8L114.2 136.5Q107.5 156.5 100 174Z"
        fill="#5DB86F"
      />
      <Path d="M38 184q62-30 124 0q3 4-4 4H42q-7 0-4-4Z" fill="#E6C892" />
      <Ellipse cx="70" cy="182" rx="5" ry="1.8" fill="#D2AE6E" />
      <Ellipse cx="132" cy="183" rx="4" ry="1.6" fill="#D2AE6E" />
    </ArtCanvas>
  );
}
