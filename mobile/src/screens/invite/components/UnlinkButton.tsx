import { useState, type ReactNode } from 'react';
import type { ParentLink } from '../../../api/generated';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { TextButton } from '../../../components/TextButton';
import { useDeleteParentLink } from '../../../hooks/api/useInvites';
import { inviteCopy } from '../../../i18n/invite';

export function UnlinkButton({ link }: { link: ParentLink }): ReactNode {
  const deletion = useDeleteParentLink();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label={inviteCopy.unlink}
        accessibilityLabel={inviteCopy.formatUnlinkLabel(link.parentName)}
        color="error"
        onPress={() => {
          deletion.clearError();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={inviteCopy.unlinkDialog.formatTitle(link.parentName)}
          message={inviteCopy.unlinkDialog.message}
          confirmLabel={inviteCopy.unlink}
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.submit(link.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
