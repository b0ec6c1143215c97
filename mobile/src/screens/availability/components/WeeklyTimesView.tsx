import { DAY_INDEXES } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import type { WeeklyTime } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { useRemoveWeeklyTime } from '../../../hooks/api/useAvailability';
import { useUser } from '../../../hooks/useAccount';
import { availabilityCopy } from '../../../i18n/availability';
import { formatStartTime, formatTimezoneName, formatWeekday } from '../../../utils/sessionFormat';
import { PlannerArt } from '../../sessions/art/PlannerArt';
import { WeekdayRow } from './WeekdayRow';

function describeWeeklyTime({ weekday, startTime }: WeeklyTime): string {
  return `${formatWeekday(weekday, 'weekday')} ${formatStartTime(startTime)}`;
}

export function WeeklyTimesView({ weeklyTimes }: { weeklyTimes: WeeklyTime[] }): ReactNode {
  const { timezone } = useUser();
  const removal = useRemoveWeeklyTime();
  const [timeToRemove, setTimeToRemove] = useState<WeeklyTime | null>(null);
  return (
    <>
      {weeklyTimes.length === 0 ? (
        <EmptyState {...availabilityCopy.empty} art={<PlannerArt width={180} />} />
      ) : (
        <>
          <SectionHeader
            title={availabilityCopy.formatWeeklyCount(weeklyTimes.length)}
            detail={formatTimezoneName(timezone)}
          />
          <ListGroup>
            {DAY_INDEXES.map(weekday => {
              const times = weeklyTimes
                .filter(weeklyTime => weeklyTime.weekday === weekday)
                .map(weeklyTime => ({
                  label: formatStartTime(weeklyTime.startTime),
                  description: describeWeeklyTime(weeklyTime),
                  onRemove: () => setTimeToRemove(weeklyTime),
                }));
              return <WeekdayRow key={weekday} weekday={weekday} times={times} />;
            })}
          </ListGroup>
        </>
      )}
      {timeToRemove && (
        <SubmissionDialog
          title={availabilityCopy.removal.formatTitle(describeWeeklyTime(timeToRemove))}
          message={availabilityCopy.removal.weeklyMessage}
          confirmLabel={availabilityCopy.remove}
          submission={removal}
          input={timeToRemove}
          onClose={() => setTimeToRemove(null)}
        />
      )}
    </>
  );
}
