import type { ReactNode } from 'react';
import { LanternArt } from '../../components/art/LanternArt';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { PrivacyNote } from '../../components/PrivacyNote';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useUser } from '../../hooks/useAccount';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRoleNotificationCopy } from '../../hooks/useRoleNotificationCopy';
import { notificationCopy } from '../../i18n/notifications';
import { ExactAlarmRow } from './components/ExactAlarmRow';
import { InboxRow } from './components/InboxRow';
import { PermissionCard } from './components/PermissionCard';
import { SessionReminderSwitch } from './components/ReminderSwitch';
import { StudentReminders } from './components/StudentReminders';

export function NotificationSettingsScreen(): ReactNode {
  const { role } = useUser();
  const { isGranted, hasRequested } = useNotificationPermission();
  const { privacyNote } = useRoleNotificationCopy();
  const isDenied = isGranted === false && hasRequested;
  const { settings: copy, channelNames } = notificationCopy;
  return (
    <Screen header={<Header title={copy.title} />}>
      {isDenied ? <PermissionCard /> : <SceneIntro {...copy.intro} art={LanternArt} />}
      <SectionHeader variant="label" title={copy.reminders} />
      {role === 'student' ? (
        <StudentReminders />
      ) : (
        <ListGroup>
          <SessionReminderSwitch />
        </ListGroup>
      )}
      <ExactAlarmRow />
      <SectionHeader variant="label" title={channelNames.messages} />
      <ListGroup>
        <InboxRow />
      </ListGroup>
      {!isDenied && <PermissionCard />}
      <PrivacyNote message={privacyNote} />
    </Screen>
  );
}
