import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import type { ReactNode } from 'react';
import type { Trainer } from '../../../api/generated';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSetAdminRole } from '../../../hooks/api/usePeople';
import { useConfirmedSubmission } from '../../../hooks/useConfirmedSubmission';
import { trainerDetailCopy } from '../../../i18n/people';

export function AdminRoleSwitch({ trainer }: { trainer: Trainer }): ReactNode {
  const confirmation = useConfirmedSubmission(useSetAdminRole(trainer.id), !trainer.isAdmin);
  const dialogCopy = trainer.isAdmin
    ? trainerDetailCopy.revokeDialog
    : trainerDetailCopy.grantDialog;
  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon={BooksIcon} tone="accent" />}
          title={trainerDetailCopy.adminRole}
          subtitle={trainerDetailCopy.adminRoleHint}
          value={trainer.isAdmin}
          onChange={confirmation.openDialog}
        />
      </ListGroup>
      {confirmation.isOpen && (
        <ConfirmationDialog
          {...dialogCopy}
          {...confirmation.dialogProps}
          isDestructive={trainer.isAdmin}
        />
      )}
    </>
  );
}
