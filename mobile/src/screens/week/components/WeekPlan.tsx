import { isDayFinished } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import type { Week } from '../../../api/generated';
import { SectionHeader } from '../../../components/SectionHeader';
import { commonCopy } from '../../../i18n/common';
import { weekCopy } from '../../../i18n/week';
import { listDayPractices } from '../../../utils/programme';
import { DayFinishedCard } from './DayFinishedCard';
import { DayTabs } from './DayTabs';
import { PracticeRow, type PracticeHandlers } from './PracticeRow';
import { WeekIntroduction } from './WeekIntroduction';

interface WeekPlanProps extends PracticeHandlers {
  week: Week;
  completedPracticeIds: ReadonlySet<number>;
  /** Omitted for a week that is not open. */
  todayIndex?: number;
}

export function WeekPlan({
  week,
  completedPracticeIds,
  todayIndex,
  ...handlers
}: WeekPlanProps): ReactNode {
  const [chosenDayIndex, setChosenDayIndex] = useState<number | null>(null);
  const dayIndex = chosenDayIndex ?? todayIndex ?? 1;
  const practices = listDayPractices(week, dayIndex);
  const requiredPractices = practices.filter(practice => practice.required);
  const doneCount = requiredPractices.filter(practice =>
    completedPracticeIds.has(practice.id),
  ).length;
  const isFinished = (index: number): boolean =>
    isDayFinished(week.practices, completedPracticeIds, index);

  return (
    <>
      <WeekIntroduction week={week} />
      <DayTabs
        selectedDayIndex={dayIndex}
        todayIndex={todayIndex}
        isDayFinished={isFinished}
        onSelect={setChosenDayIndex}
      />
      <SectionHeader
        title={dayIndex === todayIndex ? commonCopy.today : weekCopy.formatDay(dayIndex)}
        detail={weekCopy.formatDoneCount(doneCount, requiredPractices.length)}
      />
      {practices.map(practice => (
        <PracticeRow
          key={practice.id}
          practice={practice}
          isCompleted={completedPracticeIds.has(practice.id)}
          {...handlers}
        />
      ))}
      {isFinished(dayIndex) && <DayFinishedCard key={dayIndex} dayIndex={dayIndex} />}
    </>
  );
}
