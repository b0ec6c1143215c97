import { useEffect, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen, screenContentStyle } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFetchNotifications, useInbox, useUpdateInboxStatus } from '../../hooks/api/useInbox';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRoleNotificationCopy } from '../../hooks/useRoleNotificationCopy';
import { notificationCopy } from '../../i18n/notifications';
import type { ScreenProps } from '../../navigation/types';
import { EnvelopeArt } from '../auth/art/EnvelopeArt';
import { InboxEntryRow } from './components/InboxEntryRow';
import { PermissionCard } from './components/PermissionCard';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const inboxQuery = useInbox();
  const updateStatus = useUpdateInboxStatus();
  const refreshControl = useRefreshControl(useFetchNotifications());
  const { inboxEmptyMessage } = useRoleNotificationCopy();
  const copy = notificationCopy.inbox;

  // An entry keeps its unread mark for as long as the screen is open.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void updateStatus(inboxQuery.data ?? [], 'read'),
      ),
    [navigation, updateStatus, inboxQuery.data],
  );

  const emptyState = (
    <EmptyState
      title={copy.emptyTitle}
      message={inboxEmptyMessage}
      art={<EnvelopeArt width={170} />}
      action={
        <Button
          label={copy.openSettings}
          variant="secondary"
          onPress={() => navigation.navigate('NotificationSettings', undefined, { pop: true })}
        />
      }
    />
  );

  return (
    <Screen header={<Header title={copy.title} />} isScrollable={!inboxQuery.data}>
      <QueryState query={inboxQuery} skeleton={<Skeleton blocks={[96, 96, 96]} />}>
        {entries => (
          <FlatList
            data={entries}
            renderItem={({ item }) => <InboxEntryRow entry={item} />}
            ListEmptyComponent={emptyState}
            ListFooterComponent={entries.length > 0 ? PermissionCard : null}
            refreshControl={refreshControl}
            contentContainerStyle={screenContentStyle}
          />
        )}
      </QueryState>
    </Screen>
  );
}
