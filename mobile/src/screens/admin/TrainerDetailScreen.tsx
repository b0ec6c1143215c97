import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PersonHeading } from '../../components/PersonHeading';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useRemoveTrainerAccess, useRoster, useTrainer } from '../../hooks/api/usePeople';
import { useUser } from '../../hooks/useAccount';
import { useConfirmedSubmission } from '../../hooks/useConfirmedSubmission';
import { useShowToast } from '../../hooks/useRuntime';
import { peopleCopy, trainerDetailCopy } from '../../i18n/people';
import { studentsCopy } from '../../i18n/students';
import type { ScreenProps } from '../../navigation/types';
import { PalmGroveArt } from '../students/art/PalmGroveArt';
import { AdminRoleSwitch } from './components/AdminRoleSwitch';
import { Roster } from './components/Roster';

export function TrainerDetailScreen({
  navigation,
  route,
}: ScreenProps<'TrainerDetail'>): ReactNode {
  const { trainerId } = route.params;
  const user = useUser();
  const showToast = useShowToast();
  const trainerQuery = useTrainer(trainerId);
  const rosterQuery = useRoster(trainerId);
  const removal = useConfirmedSubmission(useRemoveTrainerAccess(), trainerId, () => {
    showToast(trainerDetailCopy.accessRemoved);
    navigation.goBack();
  });
  const removalCopy =
    trainerId === user.id ? trainerDetailCopy.ownRemovalDialog : trainerDetailCopy.removalDialog;

  return (
    <Screen
      header={<Header title={trainerDetailCopy.title} />}
      onRefresh={() => Promise.all([trainerQuery.refetch(), rosterQuery.refetch()])}
    >
      <QueryState query={trainerQuery} skeleton={<Skeleton blocks={[68, 68, 220, 54]} />}>
        {trainer => (
          <>
            <PersonHeading
              name={trainer.displayName || peopleCopy.notSignedIn}
              avatarName={trainer.displayName || trainer.email}
              detail={trainer.email}
            />
            <SectionHeader
              title={trainerDetailCopy.students}
              detail={
                trainer.displayName &&
                peopleCopy.formatLoad(trainer.activeStudentCount, trainer.acceptingStudents)
              }
            />
            <Roster
              query={rosterQuery}
              trainerId={trainerId}
              emptyState={
                <EmptyState
                  art={<PalmGroveArt width={180} />}
                  title={studentsCopy.emptyTitle}
                  message={
                    trainer.displayName
                      ? trainerDetailCopy.noStudents
                      : trainerDetailCopy.noStudentsBeforeSignIn
                  }
                />
              }
            />
            <SectionHeader title={trainerDetailCopy.access} />
            <AdminRoleSwitch trainer={trainer} />
            <Button
              label={trainerDetailCopy.removeAccess}
              variant="secondaryDanger"
              onPress={removal.openDialog}
            />
          </>
        )}
      </QueryState>
      {removal.isOpen && (
        <ConfirmationDialog {...removalCopy} {...removal.dialogProps} isDestructive />
      )}
    </Screen>
  );
}
