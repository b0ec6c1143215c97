import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { notificationCopy } from '../../../i18n/notifications';
import { notificationStore } from '../../../store/notificationStore';
import { PracticeTimeRow } from './PracticeTimeRow';
import { ReminderSwitch, SessionReminderSwitch } from './ReminderSwitch';

export function StudentReminders(): ReactNode {
  const navigation = useNavigation();
  const preferences = notificationStore.useSelector(state => state);
  const setPreferences = notificationStore.useSetState();
  const { hasLocation, isPaused } = usePrayerSchedule();
  const { settings: copy, channelNames } = notificationCopy;
  return (
    <ListGroup>
      <ReminderSwitch
        optInName="isPracticeEnabled"
        title={channelNames.practice}
        subtitle={copy.practiceHint}
        leading={<IconTile icon="plant" tone="primary" />}
      />
      {preferences.isPracticeEnabled && (
        <PracticeTimeRow
          time={preferences.practiceTime}
          onChange={practiceTime => setPreferences({ practiceTime })}
        />
      )}
      <SessionReminderSwitch />
      <ReminderSwitch
        optInName="isPrayerEnabled"
        title={channelNames.prayers}
        subtitle={isPaused ? copy.prayerPausedHint : copy.prayerHint}
        leading={<IconTile icon="mosque" tone="purple" />}
      />
      {preferences.isPrayerEnabled && !hasLocation && (
        <ListRow
          title={copy.setLocation}
          subtitle={copy.setLocationHint}
          leading={<IconTile icon="compass" tone="teal" />}
          onPress={() => navigation.navigate('Prayer', {})}
        />
      )}
    </ListGroup>
  );
}
