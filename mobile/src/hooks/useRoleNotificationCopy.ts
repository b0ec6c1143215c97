import { NOTIFICATION_COPY_BY_ROLE } from '../i18n/notifications';
import { useUser } from './useAccount';

export function useRoleNotificationCopy(): typeof NOTIFICATION_COPY_BY_ROLE.student {
  return NOTIFICATION_COPY_BY_ROLE[useUser().role ?? 'student'];
}
