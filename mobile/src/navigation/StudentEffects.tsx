import { useStudentReminders } from '../hooks/useLocalNotifications';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useRecordingUploads } from '../hooks/useRecordingUploads';
import { useSessionUpdates } from '../hooks/useSessionUpdates';
import { useStudentSync } from '../hooks/useStudentSync';
import { useSurahPrefetch } from '../hooks/useSurahPrefetch';

/** A student's background work. It is a component of its own so that it never renders a screen. */
export function StudentEffects(): null {
  useStudentSync();
  useSurahPrefetch();
  useRecordingUploads();
  useSessionUpdates();
  useNotificationDelivery();
  useStudentReminders();
  return null;
}
