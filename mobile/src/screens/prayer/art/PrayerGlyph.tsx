import type { Prayer } from '@faseela/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const PATHS: Record<Prayer, { fill: string; stroke: string }> = {
  fajr: {
    fill: 'M6.5 16a5.5 5.5 0 0 1 11 0Z',
    stroke: 'M2 16.5h20M6 20.5h12M12 7.5V3M9.8 5L12 2.8L14.2 5M3.8 9.5l1.6 1.4M20.2 9.5l-1.6 1.4',
  },
  dhuhr: {
    fill: 'M12 7a5 5 0 1 0 0 10a5 5 0 0 0 0-10Z',
    stroke: 'M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M19 5l-1.4 1.4M5 19l1.4-1.4M19 19l-1.4-1.4',
  },
  asr: {
    fill: 'M14 6a4.5 4.5 0 1 0 0 9a4.5 4.5 0 0 0 0-9Z',
    stroke:
      'M2 21h20M14 1.8V3M21.5 10.5h1.2M19.4 5.1l0.9-0.9M8.6 5.1l-0.9-0.9M6.5 10.5H4M8.6 15.4l-2.2 2',
  },
  maghrib: {
    fill: 'M6.5 17a6 6 0 0 1 11 0Z',
    stroke: 'M2 17h20M8 21h8M12 3.5v6M9.3 7L12 9.7L14.7 7M3.5 11.5l1.5 1.2M20.5 11.5l-1.5 1.2',
  },
  isha: {
    fill: 'M10 3a9.2 9.2 0 1 0 11 11A8.8 8.8 0 0 1 10 3Z',
    stroke: 'M17.5 4v4M15.5 6h4',
  },
};

/** The position of the sun at the start of `prayer`. */
export function PrayerGlyph({ prayer }: { prayer: Prayer }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
      <Path d={PATHS[prayer].fill} fill={colors.blue} />
      <Path
        d={PATHS[prayer].stroke}
        fill="none"
        stroke={colors.blue}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
