import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { PalmArt } from '../../components/art/PalmArt';
import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useDeleteAccount } from '../../hooks/api/useAccountDeletion';
import { useUser } from '../../hooks/useAccount';
import { useShowToast } from '../../hooks/useRuntime';
import { deletionCopy } from '../../i18n/settings';
import { BulletCard } from './components/BulletCard';
import { SummaryBanner } from './components/SummaryBanner';

export function DeleteAccountScreen(): ReactNode {
  const { role, email } = useUser();
  const showToast = useShowToast();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { deleted, consequences } = deletionCopy.effects[role ?? 'none'];

  function closeDialog(): void {
    // A request that was already sent cannot be withdrawn, so its outcome must stay visible.
    if (!deletion.isPending) {
      deletion.clearError();
      setIsConfirming(false);
    }
  }

  return (
    <Screen
      header={<Header title={deletionCopy.title} />}
      footer={
        <Button
          label={deletionCopy.deleteAccount}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <SummaryBanner message={deletionCopy.summary} art={<PalmArt stageNumber={2} width={96} />} />
      <BulletCard icon={TrashIcon} tone="error" title={deletionCopy.deletedTitle} items={deleted} />
      <BulletCard
        icon={InfoIcon}
        tone="blue"
        title={deletionCopy.consequencesTitle}
        items={consequences}
      />
      {isConfirming && (
        <ConfirmationDialog
          {...deletionCopy.dialog}
          message={deletionCopy.formatDialogMessage(email)}
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() =>
            deletion.submit(undefined, { onSuccess: () => showToast(deletionCopy.deleted, 'info') })
          }
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
