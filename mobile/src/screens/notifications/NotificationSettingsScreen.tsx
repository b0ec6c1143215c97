import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { LanternArt } from '../../components/art/LanternArt';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PrivacyNote } from '../../components/PrivacyNote';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { notificationCopy } from '../../i18n/notifications';
import type { ScreenProps } from '../../navigation/types';
import { SESSION_REMINDER_LEAD_MINUTES } from '../../notifications/schedule';
import { notificationStore } from '../../store/notificationStore';
import { InboxRow } from './components/InboxRow';
import { PermissionCard } from './components/PermissionCard';
import { PracticeTimeRow } from './components/PracticeTimeRow';

type OptInName = 'isPracticeEnabled' | 'isSessionEnabled' | 'isPrayerEnabled';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactNode {
  const preferences = notificationStore.useSelector(state => state);
  const setPreferences = notificationStore.useSetState();
  const { isGranted, hasRequested, requestPermission } = useNotificationPermission();
  const { hasLocation, isPaused } = usePrayerSchedule();
  const isDenied = isGranted === false && hasRequested;
  const { settings: copy, channelNames } = notificationCopy;

  function setOptIn(optInName: OptInName, isEnabled: boolean): void {
    setPreferences({ [optInName]: isEnabled });
    if (isEnabled && !isGranted) {
      requestPermission();
    }
  }

  return (
    <Screen header={<Header title={copy.title} />}>
      {isDenied ? <PermissionCard /> : <SceneIntro {...copy.intro} art={LanternArt} />}
      <SectionHeader variant="label" title={copy.reminders} />
      <ListGroup>
        <SwitchRow
          title={channelNames.practice}
          subtitle={copy.practiceHint}
          leading={<IconTile icon={PlantIcon} tone="primary" />}
          value={preferences.isPracticeEnabled}
          onChange={isEnabled => setOptIn('isPracticeEnabled', isEnabled)}
        />
        {preferences.isPracticeEnabled && (
          <PracticeTimeRow
            time={preferences.practiceTime}
            onChange={practiceTime => setPreferences({ practiceTime })}
          />
        )}
        <SwitchRow
          title={channelNames.sessions}
          subtitle={copy.formatSessionHint(SESSION_REMINDER_LEAD_MINUTES)}
          leading={<IconTile icon={VideoCameraIcon} tone="blue" />}
          value={preferences.isSessionEnabled}
          onChange={isEnabled => setOptIn('isSessionEnabled', isEnabled)}
        />
        <SwitchRow
          title={channelNames.prayers}
          subtitle={isPaused ? copy.prayerPausedHint : copy.prayerHint}
          leading={<IconTile icon={MosqueIcon} tone="purple" />}
          value={preferences.isPrayerEnabled}
          onChange={isEnabled => setOptIn('isPrayerEnabled', isEnabled)}
        />
        {preferences.isPrayerEnabled && !hasLocation && (
          <ListRow
            title={copy.setLocation}
            subtitle={copy.setLocationHint}
            leading={<IconTile icon={CompassIcon} tone="teal" />}
            onPress={() => navigation.navigate('Prayer', {})}
          />
        )}
      </ListGroup>
      <SectionHeader variant="label" title={channelNames.messages} />
      <ListGroup>
        <InboxRow />
      </ListGroup>
      {!isDenied && <PermissionCard />}
      <PrivacyNote message={copy.privacyNote} />
    </Screen>
  );
}
