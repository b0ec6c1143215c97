import { useCallback, useEffect, useRef } from 'react';
import {
  planParentNotifications,
  planStudentNotifications,
  planTrainerNotifications,
  type ScheduleContext,
} from '../notifications/schedule';
import type { ScheduledNotification } from '../services/notifications';
import { notificationStore } from '../store/notificationStore';
import { useAgenda } from './api/useAgenda';
import { useLinkedStudents } from './api/useFamily';
import { useProgramme } from './api/useProgramme';
import { useSessions } from './api/useSessions';
import { useNotificationPermission } from './useNotificationPermission';
import { usePrayerSchedule } from './usePrayerSchedule';
import { useIsForeground, useServices, useToday } from './useRuntime';

/** Replans the triggers when `createPlan` changes, and on resume, when the time zone may differ. */
function useNotificationPlan(
  createPlan: (context: ScheduleContext) => ScheduledNotification[],
): void {
  const { clock, notifications } = useServices();
  const { isGranted } = useNotificationPermission();
  const preferences = notificationStore.useSelector(state => state);
  const isForeground = useIsForeground();
  const today = useToday();
  const scheduledPlanRef = useRef<string | null>(null);

  useEffect(() => {
    if (isGranted === undefined || !isForeground) {
      // The background task or a change of the alarm permission can outdate the triggers.
      scheduledPlanRef.current = null;
      return;
    }
    const plan = isGranted ? createPlan({ now: clock.getNow(), preferences }) : [];
    const serializedPlan = JSON.stringify(plan);
    if (serializedPlan !== scheduledPlanRef.current) {
      scheduledPlanRef.current = serializedPlan;
      notifications.replaceScheduledNotifications(plan).catch(() => {
        scheduledPlanRef.current = null;
      });
    }
  }, [clock, notifications, createPlan, isGranted, preferences, isForeground, today]);
}

export function useStudentReminders(): void {
  const programme = useProgramme().data;
  const sessions = useSessions().data;
  const prayerSchedule = usePrayerSchedule();
  useNotificationPlan(
    useCallback(
      context => planStudentNotifications({ ...context, programme, sessions, prayerSchedule }),
      [programme, sessions, prayerSchedule],
    ),
  );
}

export function useTrainerReminders(): void {
  const sessions = useAgenda().data?.sessions;
  useNotificationPlan(
    useCallback(context => planTrainerNotifications(context, sessions ?? []), [sessions]),
  );
}

export function useParentReminders(): void {
  const students = useLinkedStudents().data;
  useNotificationPlan(
    useCallback(context => planParentNotifications(context, students ?? []), [students]),
  );
}
