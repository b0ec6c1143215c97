import type { ReactNode } from 'react';
import type { PracticeItem } from '../../api/generated';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useEnqueueAction } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { useOpenPracticeTool } from '../../hooks/useOpenPracticeTool';
import { useServices, useShowToast } from '../../hooks/useRuntime';
import { commonCopy } from '../../i18n/common';
import { weekCopy } from '../../i18n/week';
import type { ScreenProps } from '../../navigation/types';
import { findOpenWeek, findWeek, isDayFinishedBy } from '../../utils/programme';
import { ReviewButton } from './components/ReviewButton';
import { WeekPlan } from './components/WeekPlan';

export function WeekScreen({ route }: ScreenProps<'Week'>): ReactNode {
  const { weekNumber } = route.params;
  const { haptics } = useServices();
  const showToast = useShowToast();
  const programmeQuery = useProgramme();
  const enqueueAction = useEnqueueAction();
  const openPracticeTool = useOpenPracticeTool();
  const programme = programmeQuery.data;
  const week = programme && findWeek(programme.content, weekNumber);
  const openWeek = findOpenWeek(programme, weekNumber);
  // A locked button scrolls with the list, which leaves the screen to the practices.
  const isReviewLocked = openWeek?.canSubmitReview === false;
  const reviewButton = week && <ReviewButton weekNumber={weekNumber} openWeek={openWeek} />;

  function handleToggle(practice: PracticeItem, completed: boolean): void {
    const { completedPracticeIds } = enqueueAction({
      type: 'practice_completion',
      practiceItemId: practice.id,
      completed,
    });
    if (week && isDayFinishedBy(practice, week, completedPracticeIds)) {
      haptics.playSuccess();
      showToast(weekCopy.formatDayFinishedToast(practice.dayIndex));
    } else {
      haptics.playTap();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={
            week && !openWeek
              ? weekCopy.formatClosedWeek(weekNumber)
              : commonCopy.formatWeek(weekNumber)
          }
        />
      }
      footer={isReviewLocked ? null : reviewButton}
      onRefresh={programmeQuery.refetch}
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[76, 56, 110, 110, 110]} />}>
        {({ completedPracticeIds }) =>
          week && (
            <WeekPlan
              week={week}
              completedPracticeIds={completedPracticeIds}
              todayIndex={openWeek?.dayIndex}
              onToggle={openWeek ? handleToggle : undefined}
              onOpenTool={(practice, goal) => openPracticeTool(goal, week, practice.id)}
            />
          )
        }
      </QueryState>
      {isReviewLocked && reviewButton}
    </Screen>
  );
}
