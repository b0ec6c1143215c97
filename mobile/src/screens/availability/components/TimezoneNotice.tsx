import { useState, type ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { TextButton } from '../../../components/TextButton';
import { useUpdateAccountSettings } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { useIsForeground, useServices } from '../../../hooks/useRuntime';
import { availabilityCopy } from '../../../i18n/availability';
import { formatTimezoneName } from '../../../utils/sessionFormat';

const copy = availabilityCopy.timezone;

/** Renders nothing while the device and the account have the same time zone. */
export function TimezoneNotice({ onSwitched }: { onSwitched: () => void }): ReactNode {
  const { clock } = useServices();
  const accountTimezone = useUser().timezone;
  const submission = useUpdateAccountSettings();
  const [isConfirming, setIsConfirming] = useState(false);
  // Causes a render on resume, when the device's time zone may have changed.
  useIsForeground();
  const deviceTimezone = clock.getTimezone();
  if (deviceTimezone === accountTimezone) {
    return null;
  }
  const deviceZoneName = formatTimezoneName(deviceTimezone);
  return (
    <>
      <Notice
        variant="warning"
        message={copy.formatMismatch(formatTimezoneName(accountTimezone), deviceZoneName)}
        action={<TextButton label={copy.action} onPress={() => setIsConfirming(true)} />}
      />
      {isConfirming && (
        <SubmissionDialog
          title={copy.formatTitle(deviceZoneName)}
          message={copy.message}
          confirmLabel={copy.confirm}
          isDestructive={false}
          submission={submission}
          input={{ timezone: deviceTimezone }}
          onSuccess={onSwitched}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
