import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from './ArtCanvas';

export function LogoArt({ width }: ArtProps): ReactNode {
  return (
    <ArtCanvas width={width}>
      <Path
        d="M100 2L128.7 30.7L169.3 30.7L169.3 71.3L198 100L169.3 128.7L169.3 169.3L128.7 169.3L100 198L71.3 169.3L30.7 169.3L30.7 128.7L2 100L30.7 71.3L30.7 30.7L71.3 30.7Z"
        fill="#E9C468"
      />
      <Path
        d="M100 12L125.8 37.8L162.2 37.8L162.2 74.2L188 100L162.2 125.8L162.2 162.2L125.8 162.2L100 188L74.2 162.2L37.8 162.2L37.8 125.8L12 100L37.8 74.2L37.8 37.8L74.2 37.8Z"
        fill="#2A7D4F"
      />
      <Path
        d="M100 140Q88 85 50.4 102.9Q55.5 108.7 59.4 113.3L65.5 108.1L61.8 116L66 120L76.1 114.7L69.6 122.7Q85 130.6 100 140Z"
        transform="translate(9 10) scale(.91)"
        fill="#CDEBD3"
      />
      <Path
        d="M100 140Q112 85 149.6 102.9Q144.5 108.7 140.6 113.3L134.5 108.1L138.2 116L134 120L123.9 114.7L130.4 122.7Q115 130.6 100 140Z"
        transform="translate(9 10) scale(.91)"
        fill="#CDEBD3"
      />
      <Path
        d="M100 140Q79.1 84.9 105.9 59.6Q111.2 67 114.4 74.9L106.1 79.8L115.8 80.6L116.6 90.3L104.6 96.6L116.1 97.4Q108.5 120.1 100 140Z"
        transform="translate(9 10) scale(.91)"
        fill="#FFFFFF"
      />
      <Path d="M70 147q30-17 60 0Z" fill="#E9C468" />
    </ArtCanvas>
  );
}
