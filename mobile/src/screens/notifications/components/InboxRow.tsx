import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useInbox } from '../../../hooks/api/useInbox';
import { useRoleNotificationCopy } from '../../../hooks/useRoleNotificationCopy';
import { notificationCopy } from '../../../i18n/notifications';

export function InboxRow(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useInbox().data?.filter(entry => entry.status !== 'read').length ?? 0;
  const { inboxSubtitle } = useRoleNotificationCopy();
  const copy = notificationCopy.inbox;
  return (
    <ListRow
      title={copy.title}
      subtitle={inboxSubtitle}
      leading={<IconTile icon="envelope-simple" tone="pink" />}
      trailing={
        unreadCount > 0 ? (
          <Chip tone="pink" label={copy.formatUnreadCount(unreadCount)} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Inbox', undefined, { pop: true })}
    />
  );
}
