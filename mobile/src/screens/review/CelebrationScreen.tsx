import { getStageNumber, PROGRAMME_WEEK_COUNT, WEEKS_PER_STAGE } from '@faseela/domain';
import { useEffect, type ReactNode } from 'react';
import { GradientFill } from '../../components/art/GradientFill';
import { StarField } from '../../components/art/StarField';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProgramme } from '../../hooks/api/useProgramme';
import { useUser } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';
import { commonCopy } from '../../i18n/common';
import { celebrationCopy } from '../../i18n/week';
import type { ScreenProps } from '../../navigation/types';
import { gradients, ThemeProvider } from '../../theme';
import { styles } from './CelebrationScreen.styles';
import { CelebrationBadge } from './components/CelebrationBadge';
import { CelebrationStats } from './components/CelebrationStats';

function getCelebrationText(
  weekNumber: number,
  name: string,
): { label: string; title: string; message: string } {
  if (weekNumber === PROGRAMME_WEEK_COUNT) {
    return {
      label: celebrationCopy.programmeLabel,
      title: celebrationCopy.programmeTitle,
      message: celebrationCopy.formatProgrammeMessage(name),
    };
  }
  const stageNumber = getStageNumber(weekNumber);
  const title = celebrationCopy.formatTitle(weekNumber);
  return weekNumber % WEEKS_PER_STAGE === 0
    ? {
        label: celebrationCopy.formatStageComplete(stageNumber),
        title,
        message: celebrationCopy.formatStageMessage(name),
      }
    : {
        label: commonCopy.formatStage(stageNumber),
        title,
        message: celebrationCopy.formatWeekMessage(name),
      };
}

/** Marks the close of a week, of a stage, or of the programme. */
export function CelebrationScreen({ navigation, route }: ScreenProps<'Celebration'>): ReactNode {
  const { weekNumber } = route.params;
  const { haptics } = useServices();
  const { label, title, message } = getCelebrationText(weekNumber, useUser().displayName);
  const programme = useProgramme().data;
  const nextWeekNumber = programme?.openWeek?.week.number;

  useEffect(() => haptics.playSuccess(), [haptics]);

  return (
    <ThemeProvider scheme="dark">
      <Screen
        backdrop={
          <>
            <GradientFill stops={gradients.celebration} />
            <StarField />
          </>
        }
        contentStyle={styles.content}
        footer={
          nextWeekNumber ? (
            <Button
              variant="accent"
              label={celebrationCopy.formatOpenWeek(nextWeekNumber)}
              onPress={() => navigation.replace('Week', { weekNumber: nextWeekNumber })}
            />
          ) : (
            <Button
              variant="accent"
              label={celebrationCopy.backToPath}
              onPress={() => navigation.goBack()}
            />
          )
        }
      >
        <CelebrationBadge
          stageNumber={getStageNumber(Math.min(weekNumber + 1, PROGRAMME_WEEK_COUNT))}
        />
        <Text variant="label" color="accent" align="center">
          {label}
        </Text>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
        {programme && <CelebrationStats programme={programme} weekNumber={weekNumber} />}
      </Screen>
    </ThemeProvider>
  );
}
