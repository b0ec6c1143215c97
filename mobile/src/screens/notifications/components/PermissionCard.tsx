import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useRoleNotificationCopy } from '../../../hooks/useRoleNotificationCopy';
import { useServices } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { notificationCopy } from '../../../i18n/notifications';

/** Offers the system prompt, or the system settings after a refusal. Hidden once granted. */
export function PermissionCard(): ReactNode {
  const { links } = useServices();
  const { isGranted, hasRequested, requestPermission } = useNotificationPermission();
  const { offerTitle, offerMessage } = useRoleNotificationCopy();
  const copy = notificationCopy.permission;
  if (isGranted !== false) {
    return null;
  }
  return (
    <Card tone="accent">
      <Text variant="subheading">{hasRequested ? copy.deniedTitle : offerTitle}</Text>
      <Text variant="caption">{hasRequested ? copy.deniedMessage : offerMessage}</Text>
      <Button
        label={hasRequested ? commonCopy.openSettings : copy.allow}
        icon="bell"
        variant="accent"
        size="small"
        onPress={hasRequested ? () => void links.openSystemSettings() : requestPermission}
      />
    </Card>
  );
}

/** For a home screen, which does not ask again after a refusal. */
export function PermissionOffer(): ReactNode {
  return useNotificationPermission().hasRequested ? null : <PermissionCard />;
}
