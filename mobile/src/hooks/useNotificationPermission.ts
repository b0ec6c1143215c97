import { useQuery } from '@tanstack/react-query';
import { notificationStore } from '../store/notificationStore';
import { useServices } from './useRuntime';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  canScheduleExactAlarms: boolean | undefined;
  hasRequested: boolean;
  requestPermission: () => void;
}

/** The account's `refresh` event reads it again, which covers a return from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const hasRequested = notificationStore.useSelector(state => state.hasRequestedPermission);
  const setState = notificationStore.useSetState();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      isGranted: await notifications.hasPermission(),
      canScheduleExactAlarms: await notifications.canScheduleExactAlarms(),
    }),
    meta: { isMemoryOnly: true },
  });

  async function requestPermission(): Promise<void> {
    await Promise.allSettled([notifications.requestPermission()]);
    await refetch();
    setState({ hasRequestedPermission: true });
  }

  return {
    isGranted: data?.isGranted,
    canScheduleExactAlarms: data?.canScheduleExactAlarms,
    hasRequested,
    requestPermission: () => void requestPermission(),
  };
}
