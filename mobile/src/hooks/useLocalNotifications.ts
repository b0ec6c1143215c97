import { useEffect, useRef } from 'react';
import { planNotifications } from '../notifications/schedule';
import { notificationStore } from '../store/notificationStore';
import { useProgramme } from './api/useProgramme';
import { useSessions } from './api/useSessions';
import { useNotificationPermission } from './useNotificationPermission';
import { usePrayerSchedule } from './usePrayerSchedule';
import { useIsForeground, useServices, useToday } from './useRuntime';

/** Replans the triggers when an input changes, and on resume, when the time zone may differ. */
export function useLocalNotifications(): void {
  const { clock, notifications } = useServices();
  const { isGranted } = useNotificationPermission();
  const preferences = notificationStore.useSelector(state => state);
  const programme = useProgramme().data;
  const sessions = useSessions().data;
  const prayerSchedule = usePrayerSchedule();
  const isForeground = useIsForeground();
  const today = useToday();
  const scheduledPlanRef = useRef<string | null>(null);

  useEffect(() => {
    if (isGranted === undefined || !isForeground) {
      return;
    }
    const plan = isGranted
      ? planNotifications({ now: clock.getNow(), preferences, programme, sessions, prayerSchedule })
      : [];
    const serializedPlan = JSON.stringify(plan);
    if (serializedPlan !== scheduledPlanRef.current) {
      scheduledPlanRef.current = serializedPlan;
      notifications.replaceScheduledNotifications(plan).catch(() => {
        scheduledPlanRef.current = null;
      });
    }
  }, [
    clock,
    notifications,
    isGranted,
    preferences,
    programme,
    sessions,
    prayerSchedule,
    isForeground,
    today,
  ]);
}
