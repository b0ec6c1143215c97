import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { NotFoundState } from '../../components/NotFoundState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAgenda } from '../../hooks/api/useAgenda';
import { agendaCopy } from '../../i18n/agenda';
import type { ScreenProps } from '../../navigation/types';
import { PlannerArt } from '../sessions/art/PlannerArt';
import { SessionDetail } from './components/SessionDetail';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactNode {
  const agendaQuery = useAgenda();
  return (
    <Screen header={<Header title={agendaCopy.detailTitle} />} onRefresh={agendaQuery.refetch}>
      <QueryState query={agendaQuery} skeleton={<Skeleton blocks={[180, 68, 68, 140]} />}>
        {({ sessions }) => {
          const session = sessions.find(({ id }) => id === route.params.sessionId);
          return session ? (
            <SessionDetail session={session} />
          ) : (
            <NotFoundState {...agendaCopy.missingSession} art={<PlannerArt width={180} />} />
          );
        }}
      </QueryState>
    </Screen>
  );
}
