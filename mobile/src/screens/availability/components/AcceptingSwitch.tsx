import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSetAcceptingStudents } from '../../../hooks/api/useAvailability';
import { useShowToast } from '../../../hooks/useRuntime';
import { availabilityCopy } from '../../../i18n/availability';
import { getErrorMessage } from '../../../i18n/errors';

export function AcceptingSwitch({ isAccepting }: { isAccepting: boolean }): ReactNode {
  const showToast = useShowToast();
  const { submit, isPending } = useSetAcceptingStudents();
  return (
    <ListGroup>
      <SwitchRow
        title={availabilityCopy.accepting}
        subtitle={isAccepting ? availabilityCopy.acceptingOn : availabilityCopy.acceptingOff}
        value={isAccepting}
        disabled={isPending}
        onChange={value =>
          submit(value, { onError: error => showToast(getErrorMessage(error), 'error') })
        }
      />
    </ListGroup>
  );
}
