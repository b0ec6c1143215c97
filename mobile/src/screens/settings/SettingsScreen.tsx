import type { ReactNode } from 'react';
import appConfig from '../../../app.json';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useUser } from '../../hooks/useAccount';
import { calendarCopy } from '../../i18n/calendar';
import { commonCopy } from '../../i18n/common';
import { creditsCopy } from '../../i18n/credits';
import { privacyCopy } from '../../i18n/privacy';
import { deletionCopy, safeguardingCopy, settingsCopy } from '../../i18n/settings';
import type { ScreenProps } from '../../navigation/types';
import { HijriOffsetControl } from '../calendar/components/HijriOffsetControl';
import { AppearanceControl } from './components/AppearanceControl';
import { ProfileCard } from './components/ProfileCard';
import { ProgrammeSettings } from './components/ProgrammeSettings';
import { SettingsRow } from './components/SettingsRow';
import { SignOutButton } from './components/SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { role } = useUser();
  return (
    <Screen header={<Header title={commonCopy.settings} />}>
      <ProfileCard />
      <ProgrammeSettings />
      <SectionHeader variant="label" title={settingsCopy.displaySection} />
      <Card>
        <Text variant="bodyStrong">{settingsCopy.appearance}</Text>
        <AppearanceControl />
      </Card>
      {role !== null && (
        <Card>
          <Text variant="bodyStrong">{calendarCopy.offsetTitle}</Text>
          <HijriOffsetControl />
        </Card>
      )}
      <SectionHeader variant="label" title={settingsCopy.privacySection} />
      <ListGroup>
        <SettingsRow
          icon="lock-key"
          tone="teal"
          title={privacyCopy.title}
          onPress={() => navigation.navigate('Privacy')}
        />
        {role === 'student' && (
          <SettingsRow
            icon="hand-heart"
            tone="pink"
            title={safeguardingCopy.title}
            subtitle={settingsCopy.safeguardingSubtitle}
            onPress={() => navigation.navigate('Safeguarding')}
          />
        )}
        <SettingsRow
          icon="info"
          tone="blue"
          title={creditsCopy.title}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <SignOutButton />
      <TextButton
        label={deletionCopy.title}
        color="error"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {settingsCopy.formatVersion(appConfig.expo.version)}
      </Text>
    </Screen>
  );
}
