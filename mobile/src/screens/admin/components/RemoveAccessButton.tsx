import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { useRemoveTrainerAccess } from '../../../hooks/api/usePeople';
import { useUser } from '../../../hooks/useAccount';
import { useShowToast } from '../../../hooks/useRuntime';
import { trainerDetailCopy } from '../../../i18n/people';

export function RemoveAccessButton({ trainerId }: { trainerId: string }): ReactNode {
  const navigation = useNavigation();
  const isOwnAccount = useUser().id === trainerId;
  const showToast = useShowToast();
  const removal = useRemoveTrainerAccess();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleRemoved(): void {
    showToast(trainerDetailCopy.accessRemoved);
    navigation.goBack();
  }

  return (
    <>
      <Button
        label={trainerDetailCopy.removeAccess}
        variant="secondaryDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SubmissionDialog
          {...(isOwnAccount ? trainerDetailCopy.ownRemovalDialog : trainerDetailCopy.removalDialog)}
          submission={removal}
          input={trainerId}
          onSuccess={handleRemoved}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
