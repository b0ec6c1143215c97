import type { StageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { darkColors, lightColors } from '../../../theme/colors';

export const GROUND_COLORS = {
  1: { light: lightColors.pathBackground, dark: darkColors.pathBackground },
  2: { light: '#E7F0CB', dark: '#152B25' },
  3: { light: '#D5EDE8', dark: '#0D2C39' },
  4: { light: '#FCDFC9', dark: '#2C2131' },
};

const PREVIOUS_STAGE_NUMBERS = { 1: 1, 2: 1, 3: 2, 4: 3 } as const;

export function useGroundColor(stageNumber: StageNumber): string {
  return GROUND_COLORS[stageNumber][useTheme().isDark ? 'dark' : 'light'];
}

/** Fills its parent with the previous stage's ground and, below a curved edge, this stage's. */
export function StageGround({ stageNumber }: { stageNumber: StageNumber }): ReactNode {
  const backgroundColor = useGroundColor(stageNumber);
  const previousColor = useGroundColor(PREVIOUS_STAGE_NUMBERS[stageNumber]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d="M0 0V30Q50-26 100 30V0Z" fill={previousColor} />
      </Svg>
    </View>
  );
}
