import { getIsoWeekStart } from '@faseela/domain';
import type { ReactNode } from 'react';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { usePath } from '../../hooks/api/usePath';
import { useBookingOptions, useSessions } from '../../hooks/api/useSessions';
import { useToday } from '../../hooks/useRuntime';
import { sessionsCopy } from '../../i18n/sessions';
import { formatWeekRange } from '../../utils/sessionFormat';
import { SessionWeeks } from './components/SessionWeeks';
import { WaitingForTrainer } from './components/WaitingForTrainer';

export function SessionsScreen(): ReactNode {
  const sessionsQuery = useSessions();
  const optionsQuery = useBookingOptions();
  const pathQuery = usePath();
  const trainerName = pathQuery.data?.trainerName;
  const weekRange = formatWeekRange(getIsoWeekStart(useToday()));
  const subtitle = trainerName ? sessionsCopy.formatSubtitle(weekRange, trainerName) : weekRange;
  const refetchQueries = (): Promise<unknown> =>
    Promise.all([sessionsQuery.refetch(), optionsQuery.refetch(), pathQuery.refetch()]);

  return (
    <Screen
      header={<TabHeader title={sessionsCopy.title} subtitle={subtitle} />}
      onRefresh={refetchQueries}
    >
      <QueryState query={sessionsQuery} skeleton={<Skeleton blocks={[230, 150, 150]} />}>
        {sessions =>
          trainerName === null ? (
            <WaitingForTrainer sessions={sessions} />
          ) : (
            <SessionWeeks sessions={sessions} options={optionsQuery.data} />
          )
        }
      </QueryState>
    </Screen>
  );
}
