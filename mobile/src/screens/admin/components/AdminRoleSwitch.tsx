import { useState, type ReactNode } from 'react';
import type { Trainer } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSetAdminRole } from '../../../hooks/api/usePeople';
import { trainerDetailCopy } from '../../../i18n/people';

export function AdminRoleSwitch({ trainer }: { trainer: Trainer }): ReactNode {
  const roleUpdate = useSetAdminRole(trainer.id);
  // Not derived from trainer.isAdmin, so that a refetch cannot invert the open dialog.
  const [requestedIsAdmin, setRequestedIsAdmin] = useState<boolean | null>(null);
  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon="books" tone="accent" />}
          title={trainerDetailCopy.adminRole}
          subtitle={trainerDetailCopy.adminRoleHint}
          value={trainer.isAdmin}
          onChange={setRequestedIsAdmin}
        />
      </ListGroup>
      {requestedIsAdmin !== null && (
        <SubmissionDialog
          {...(requestedIsAdmin ? trainerDetailCopy.grantDialog : trainerDetailCopy.revokeDialog)}
          isDestructive={!requestedIsAdmin}
          submission={roleUpdate}
          input={requestedIsAdmin}
          onClose={() => setRequestedIsAdmin(null)}
        />
      )}
    </>
  );
}
