import { useState, type ReactNode } from 'react';
import { GateArt } from '../../components/art/GateArt';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { SubmissionDialog } from '../../components/SubmissionDialog';
import { useDeleteAccount } from '../../hooks/api/useAccountDeletion';
import { useUser } from '../../hooks/useAccount';
import { useShowToast } from '../../hooks/useRuntime';
import { deletionCopy } from '../../i18n/settings';
import { BulletCard } from './components/BulletCard';

export function DeleteAccountScreen(): ReactNode {
  const { role, email } = useUser();
  const showToast = useShowToast();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { deleted, consequences } = deletionCopy.effects[role ?? 'none'];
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
      <SceneIntro {...deletionCopy.intro} art={GateArt} />
      <BulletCard icon="trash" tone="error" title={deletionCopy.deletedTitle} items={deleted} />
      <BulletCard
        icon="info"
        tone="blue"
        title={deletionCopy.consequencesTitle}
        items={consequences}
      />
      {isConfirming && (
        <SubmissionDialog
          {...deletionCopy.dialog}
          message={deletionCopy.formatDialogMessage(email)}
          submission={deletion}
          input={undefined}
          onSuccess={() => showToast(deletionCopy.deleted, 'info')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
