import { useEffect } from 'react';
import { useStore } from 'zustand';
import { refreshActiveQueries } from '../account/queryClient';
import { notificationCopy } from '../i18n/notifications';
import { formatNotification } from '../notifications/notificationText';
import { useFetchNotifications, useInbox, useUpdateInboxStatus } from './api/useInbox';
import { useAccount, useAccountEvent } from './useAccount';
import { useOpenNotificationTarget } from './useOpenNotificationTarget';
import { useRoleNotificationCopy } from './useRoleNotificationCopy';
import { useIsForeground, useRuntime, useServices, useShowToast } from './useRuntime';

/** A longer backlog is announced by one summary. */
const MAX_CONSECUTIVE_TOASTS = 4;

/** Announces, oldest first, the notifications that the system did not display. */
function useInboxToasts(): void {
  const entries = useInbox().data;
  const updateStatus = useUpdateInboxStatus();
  const showToast = useShowToast();
  const isToastVisible = useStore(useRuntime().toastStore, state => state.toast !== null);
  const isForeground = useIsForeground();
  const { inboxLocation } = useRoleNotificationCopy();

  useEffect(() => {
    const pendingEntries = entries?.filter(entry => entry.status === 'pending') ?? [];
    const oldestEntry = pendingEntries.at(-1);
    if (!oldestEntry || isToastVisible || !isForeground) {
      return;
    }
    if (pendingEntries.length > MAX_CONSECUTIVE_TOASTS) {
      showToast(notificationCopy.inbox.formatSummary(pendingEntries.length, inboxLocation), 'info');
      void updateStatus(pendingEntries, 'unread');
    } else {
      const { title, body } = formatNotification(oldestEntry.content);
      showToast(`${title}\n${body}`, 'info');
      void updateStatus([oldestEntry], 'unread');
    }
  }, [entries, inboxLocation, isToastVisible, isForeground, showToast, updateStatus]);
}

export function useNotificationDelivery(): void {
  const { notifications } = useServices();
  const { queryClient } = useAccount();
  const fetchNotifications = useFetchNotifications();
  const openTarget = useOpenNotificationTarget();

  useInboxToasts();
  useAccountEvent('refresh', () => void fetchNotifications());
  useAccountEvent('reminder', () => {
    void fetchNotifications();
    // The notification can report a change to data on screen, such as a new parent link.
    refreshActiveQueries(queryClient);
  });
  useEffect(() => void notifications.startBackgroundDelivery(), [notifications]);
  useEffect(() => notifications.watchPresses(openTarget), [notifications, openTarget]);
}
