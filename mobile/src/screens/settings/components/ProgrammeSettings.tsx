import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useUser } from '../../../hooks/useAccount';
import { settingsCopy } from '../../../i18n/settings';
import { TRANSLATIONS } from '../../../i18n/sources';
import { SettingsRow } from './SettingsRow';
import { TranslationSheet } from './TranslationSheet';

export function ProgrammeSettings(): ReactNode {
  const navigation = useNavigation();
  const { role, displayName, hasCheckedIn, canChangeRole, translationLanguage } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFinishedOnboarding = role === 'student' ? hasCheckedIn : displayName !== '';
  if (role === null) {
    return null;
  }
  return (
    <>
      <SectionHeader variant="label" title={settingsCopy.programmeSection} />
      <ListGroup>
        {hasFinishedOnboarding && (
          <SettingsRow
            icon="bell"
            tone="orange"
            {...settingsCopy.notifications}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        {hasCheckedIn && (
          <SettingsRow
            icon="users-three"
            tone="purple"
            {...settingsCopy.inviteParent}
            onPress={() => navigation.navigate('InviteParent')}
          />
        )}
        <SettingsRow
          icon="book-open-text"
          tone="primary"
          title={settingsCopy.translation}
          subtitle={TRANSLATIONS[translationLanguage].languageName}
          onPress={() => setIsSheetOpen(true)}
        />
        {canChangeRole && (
          <SettingsRow
            icon="plant"
            tone="accent"
            {...settingsCopy.changeRole}
            onPress={() => navigation.navigate('ChangeRole')}
          />
        )}
      </ListGroup>
      {isSheetOpen && <TranslationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
