import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useOpenNotificationTarget } from '../../../hooks/useOpenNotificationTarget';
import { useToday } from '../../../hooks/useRuntime';
import { notificationCopy } from '../../../i18n/notifications';
import type { InboxEntry } from '../../../notifications/inbox';
import { formatNotification } from '../../../notifications/notificationText';
import { createThemedStyles, radii } from '../../../theme';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';

const APPEARANCE_BY_TYPE = {
  parent_reminder: { icon: 'heart', tone: 'pink' },
  parent_linked: { icon: 'users-three', tone: 'primary' },
  session_cancelled: { icon: 'video-camera', tone: 'blue' },
  trainer_changed: { icon: 'users-three', tone: 'purple' },
  week_published: { icon: 'plant', tone: 'accent' },
  sessions_booked: { icon: 'video-camera', tone: 'blue' },
  session_moved: { icon: 'video-camera', tone: 'orange' },
  student_assigned: { icon: 'users-three', tone: 'primary' },
  review_submitted: { icon: 'envelope-simple', tone: 'purple' },
  week_closed: { icon: 'plant', tone: 'primary' },
} as const;

export function InboxEntryRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { content, createdAt, status } = entry;
  const { title, body, target } = formatNotification(content);
  const styles = useStyles();
  const openTarget = useOpenNotificationTarget();
  const day = formatRelativeDay(createdAt, useToday(), 'shortDayMonth');
  return (
    <ListRow
      variant="card"
      overline={`${day} · ${formatDate(createdAt, 'time')}`}
      title={title}
      subtitle={body}
      leading={<IconTile {...APPEARANCE_BY_TYPE[content.type]} />}
      trailing={
        status === 'read' ? undefined : (
          <View role="img" aria-label={notificationCopy.inbox.unread} style={styles.unreadDot} />
        )
      }
      onPress={() => openTarget(target)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  unreadDot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.pink },
}));
