import type { ReactNode } from 'react';
import { GateArt } from '../../components/art/GateArt';
import { Header } from '../../components/Header';
import { NotFoundState } from '../../components/NotFoundState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRoster, useTrainer } from '../../hooks/api/usePeople';
import { trainerDetailCopy } from '../../i18n/people';
import type { ScreenProps } from '../../navigation/types';
import { TrainerSections } from './components/TrainerSections';

export function TrainerDetailScreen({ route }: ScreenProps<'TrainerDetail'>): ReactNode {
  const { trainerId } = route.params;
  const trainerQuery = useTrainer(trainerId);
  const rosterQuery = useRoster(trainerId);
  return (
    <Screen
      header={<Header title={trainerDetailCopy.title} />}
      onRefresh={() => Promise.all([trainerQuery.refetch(), rosterQuery.refetch()])}
    >
      <QueryState query={trainerQuery} skeleton={<Skeleton blocks={[68, 68, 220, 54]} />}>
        {trainer =>
          trainer ? (
            <TrainerSections trainer={trainer} rosterQuery={rosterQuery} />
          ) : (
            <NotFoundState {...trainerDetailCopy.missingTrainer} art={<GateArt width={150} />} />
          )
        }
      </QueryState>
    </Screen>
  );
}
