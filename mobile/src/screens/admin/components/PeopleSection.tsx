import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { RosterStudent, Trainer } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { NextPageButton } from '../../../components/NextPageButton';
import { Notice } from '../../../components/Notice';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { QueryState } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import type { PagedQueryResult } from '../../../hooks/api/pagedQueryResult';
import { peopleCopy, trainerApprovalCopy } from '../../../i18n/people';
import { Roster } from './Roster';
import { TrainerRow } from './TrainerRow';

interface PeopleSectionProps {
  trainersQuery: PagedQueryResult<Trainer[]>;
  waitingListQuery: PagedQueryResult<RosterStudent[]>;
}

export function PeopleSection({ trainersQuery, waitingListQuery }: PeopleSectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryState query={trainersQuery} skeleton={<Skeleton blocks={[90, 220, 54]} />}>
      {trainers => (
        <>
          <SectionHeader title={peopleCopy.waitingList} variant="label" />
          <Roster
            query={waitingListQuery}
            emptyState={<Notice variant="success" message={peopleCopy.nobodyWaiting} />}
          />
          <SectionHeader title={peopleCopy.trainers} variant="label" />
          <Button
            label={trainerApprovalCopy.title}
            icon="plus"
            variant="secondary"
            onPress={() => navigation.navigate('TrainerApproval')}
          />
          <ListGroup>
            {trainers.map(trainer => (
              <TrainerRow key={trainer.id} trainer={trainer} />
            ))}
          </ListGroup>
          <NextPageButton query={trainersQuery} />
          <PrivacyNote message={peopleCopy.privacy} />
        </>
      )}
    </QueryState>
  );
}
