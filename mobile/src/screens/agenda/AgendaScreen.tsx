import type { ReactNode } from 'react';
import type { Agenda } from '../../api/generated';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useAgenda } from '../../hooks/api/useAgenda';
import { useNow } from '../../hooks/useNow';
import { agendaCopy } from '../../i18n/agenda';
import { formatDate } from '../../utils/dateFormat';
import { convertToLocalDate } from '../../utils/deviceDate';
import { isUpcomingSession } from '../../utils/sessionSchedule';
import { AgendaList } from './components/AgendaList';

function formatSubtitle(agenda: Agenda | undefined, now: Date): string {
  const upcomingSessions =
    agenda?.sessions.filter(session => isUpcomingSession(session, now)) ?? [];
  if (upcomingSessions.length === 0) {
    return formatDate(now, 'longWeekdayDayMonth');
  }
  const todayCount = upcomingSessions.filter(
    session => convertToLocalDate(session.startsAt) === convertToLocalDate(now),
  ).length;
  return agendaCopy.formatSubtitle(todayCount, upcomingSessions.length);
}

export function AgendaScreen(): ReactNode {
  const agendaQuery = useAgenda();
  const now = useNow();
  return (
    <Screen
      header={
        <TabHeader title={agendaCopy.title} subtitle={formatSubtitle(agendaQuery.data, now)} />
      }
      isScrollable={!agendaQuery.data}
    >
      <QueryState query={agendaQuery} skeleton={<Skeleton blocks={[68, 50, 210, 140]} />}>
        {agenda => <AgendaList agenda={agenda} now={now} onRefresh={agendaQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}
