import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { RosterStudent, Trainer } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { NextPageButton } from '../../../components/NextPageButton';
import { Notice } from '../../../components/Notice';
import { OptionCard } from '../../../components/OptionCard';
import { OptionGroup } from '../../../components/OptionGroup';
import { QueryState } from '../../../components/QueryState';
import { Skeleton } from '../../../components/Skeleton';
import { useAssignStudent, useTrainers } from '../../../hooks/api/usePeople';
import { useShowToast } from '../../../hooks/useRuntime';
import { assignmentCopy, peopleCopy, trainerApprovalCopy } from '../../../i18n/people';

interface AssignmentSheetProps {
  student: RosterStudent;
  /** Omitted for a student on the waiting list. */
  currentTrainerId?: string;
  onClose: () => void;
}

export function AssignmentSheet({
  student,
  currentTrainerId,
  onClose,
}: AssignmentSheetProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const trainersQuery = useTrainers();
  const submission = useAssignStudent(student.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const candidates = (trainersQuery.data ?? []).filter(
    trainer => trainer.displayName !== '' && trainer.id !== currentTrainerId,
  );
  const selectedTrainer = candidates.find(trainer => trainer.id === selectedId);

  function handleConfirm(trainer: Trainer): void {
    submission.submit(trainer.id, {
      onSuccess: () => {
        onClose();
        showToast(assignmentCopy.formatAssigned(student.displayName, trainer.displayName));
      },
    });
  }

  function openApproval(): void {
    onClose();
    navigation.navigate('TrainerApproval');
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={selectedTrainer ? assignmentCopy.confirm : assignmentCopy.chooseTrainer}
        disabled={!selectedTrainer}
        isLoading={submission.isPending}
        onPress={() => selectedTrainer && handleConfirm(selectedTrainer)}
      />
    </>
  );

  return (
    <BottomSheet
      title={assignmentCopy.formatTitle(student.displayName)}
      footer={candidates.length > 0 && footer}
      onClose={onClose}
    >
      <QueryState query={trainersQuery} skeleton={<Skeleton blocks={[72, 72]} />}>
        {() =>
          candidates.length === 0 ? (
            <EmptyState
              title={assignmentCopy.noTrainerTitle}
              message={assignmentCopy.noTrainerMessage}
              action={<Button label={trainerApprovalCopy.title} onPress={openApproval} />}
            />
          ) : (
            <>
              {currentTrainerId !== undefined && (
                <Notice variant="warning" message={assignmentCopy.reassignWarning} />
              )}
              <OptionGroup label={peopleCopy.trainers}>
                {candidates.map(({ id, displayName, activeStudentCount, acceptingStudents }) => (
                  <OptionCard
                    key={id}
                    leading={<Avatar name={displayName} />}
                    title={displayName}
                    subtitle={peopleCopy.formatLoad(activeStudentCount, acceptingStudents)}
                    isSelected={id === selectedId}
                    onPress={() => setSelectedId(id)}
                  />
                ))}
              </OptionGroup>
            </>
          )
        }
      </QueryState>
      <NextPageButton query={trainersQuery} />
    </BottomSheet>
  );
}
