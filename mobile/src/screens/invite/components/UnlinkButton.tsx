import { useState, type ReactNode } from 'react';
import type { ParentLink } from '../../../api/generated';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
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
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SubmissionDialog
          title={inviteCopy.unlinkDialog.formatTitle(link.parentName)}
          message={inviteCopy.unlinkDialog.message}
          confirmLabel={inviteCopy.unlink}
          submission={deletion}
          input={link.id}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
