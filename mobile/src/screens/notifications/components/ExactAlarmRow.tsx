import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useServices } from '../../../hooks/useRuntime';
import { notificationCopy } from '../../../i18n/notifications';
import { notificationStore } from '../../../store/notificationStore';

/** Shown only while an enabled reminder can be late. */
export function ExactAlarmRow(): ReactNode {
  const { notifications } = useServices();
  const { isGranted, canScheduleExactAlarms } = useNotificationPermission();
  const hasOptIn = notificationStore.useSelector(
    state => state.isPracticeEnabled || state.isSessionEnabled || state.isPrayerEnabled,
  );
  if (!hasOptIn || !isGranted || canScheduleExactAlarms) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        {...notificationCopy.settings.exactAlarms}
        leading={<IconTile icon="bell" tone="orange" />}
        onPress={() => void notifications.openAlarmSettings()}
      />
    </ListGroup>
  );
}
