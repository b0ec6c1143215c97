import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAgenda } from '../../hooks/api/useAgenda';
import { agendaCopy } from '../../i18n/agenda';
import type { ScreenProps } from '../../navigation/types';
import { PlannerArt } from '../sessions/art/PlannerArt';
import { SessionDetail } from './components/SessionDetail';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactNode {
  const agendaQuery = useAgenda();
  const { title, message, action } = agendaCopy.missingSession;
  return (
    <Screen header={<Header title={agendaCopy.detailTitle} />} onRefresh={agendaQuery.refetch}>
      <QueryState query={agendaQuery} skeleton={<Skeleton blocks={[180, 68, 68, 140]} />}>
        {({ sessions }) => {
          const session = sessions.find(({ id }) => id === route.params.sessionId);
          return session ? (
            <SessionDetail session={session} />
          ) : (
            <EmptyState
              art={<PlannerArt width={180} />}
              title={title}
              message={message}
              action={
                <Button label={action} variant="secondary" onPress={() => navigation.goBack()} />
              }
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
