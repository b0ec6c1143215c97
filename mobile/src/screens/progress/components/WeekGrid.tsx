import { getStageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { WeekProgress } from '../../../api/generated';
import { StarShape } from '../../../components/art/StarShape';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { commonCopy } from '../../../i18n/common';
import { pathCopy } from '../../../i18n/path';
import { spacing, useTheme, useWidthScale } from '../../../theme';

const STAGE_NUMBERS = [1, 2, 3, 4] as const;
const STAGE_NAME_WIDTH = 66;

const COLORS_BY_STATE = {
  closed: { fill: 'accent', text: 'onAccent' },
  open: { fill: 'primary', text: 'onPrimary' },
  locked: { fill: 'disabled', text: 'textSecondary' },
} as const;

interface WeekGridProps {
  title: string;
  weeks: readonly Pick<WeekProgress, 'weekNumber' | 'state'>[];
}

export function WeekGrid({ title, weeks }: WeekGridProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const starSize = 36 * useWidthScale();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {STAGE_NUMBERS.map(stageNumber => (
        <View key={stageNumber} style={styles.stage}>
          <Text
            variant="caption"
            color="textSecondary"
            style={{ minWidth: STAGE_NAME_WIDTH * fontScale }}
          >
            {commonCopy.stageNames[stageNumber]}
          </Text>
          <View style={styles.weeks}>
            {weeks
              .filter(week => getStageNumber(week.weekNumber) === stageNumber)
              .map(({ weekNumber, state }) => (
                <View
                  key={weekNumber}
                  accessible
                  aria-label={`${commonCopy.formatWeek(weekNumber)}, ${pathCopy.weekStates[state]}`}
                >
                  <StarShape size={starSize} color={colors[COLORS_BY_STATE[state].fill]}>
                    <Text
                      variant="badge"
                      color={COLORS_BY_STATE[state].text}
                      allowFontScaling={false}
                    >
                      {weekNumber}
                    </Text>
                  </StarShape>
                </View>
              ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  stage: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  weeks: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
