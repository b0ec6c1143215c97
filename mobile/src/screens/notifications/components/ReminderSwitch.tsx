import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/SwitchRow';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useRoleNotificationCopy } from '../../../hooks/useRoleNotificationCopy';
import { notificationCopy } from '../../../i18n/notifications';
import { SESSION_REMINDER_LEAD_MINUTES } from '../../../notifications/schedule';
import { notificationStore } from '../../../store/notificationStore';

interface ReminderSwitchProps {
  optInName: 'isPracticeEnabled' | 'isSessionEnabled' | 'isPrayerEnabled';
  title: string;
  subtitle: string;
  leading: ReactNode;
}

/** Turning it on also requests the system's permission. */
export function ReminderSwitch({ optInName, ...rowProps }: ReminderSwitchProps): ReactNode {
  const value = notificationStore.useSelector(state => state[optInName]);
  const setPreferences = notificationStore.useSetState();
  const { isGranted, requestPermission } = useNotificationPermission();

  function handleChange(isEnabled: boolean): void {
    setPreferences({ [optInName]: isEnabled });
    if (isEnabled && !isGranted) {
      requestPermission();
    }
  }

  return <SwitchRow {...rowProps} value={value} onChange={handleChange} />;
}

export function SessionReminderSwitch(): ReactNode {
  return (
    <ReminderSwitch
      optInName="isSessionEnabled"
      title={useRoleNotificationCopy().sessionOptIn}
      subtitle={notificationCopy.settings.formatSessionHint(SESSION_REMINDER_LEAD_MINUTES)}
      leading={<IconTile icon="video-camera" tone="blue" />}
    />
  );
}
