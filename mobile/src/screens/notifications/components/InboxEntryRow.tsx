import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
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
  parent_reminder: { icon: HeartIcon, tone: 'pink' },
  parent_linked: { icon: UsersThreeIcon, tone: 'primary' },
  session_cancelled: { icon: VideoCameraIcon, tone: 'blue' },
  trainer_changed: { icon: UsersThreeIcon, tone: 'purple' },
  week_published: { icon: PlantIcon, tone: 'accent' },
  sessions_booked: { icon: VideoCameraIcon, tone: 'blue' },
  session_moved: { icon: VideoCameraIcon, tone: 'orange' },
  student_assigned: { icon: UsersThreeIcon, tone: 'primary' },
  review_submitted: { icon: EnvelopeSimpleIcon, tone: 'purple' },
  week_closed: { icon: PlantIcon, tone: 'primary' },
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
