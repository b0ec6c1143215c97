import { ROLES, type Role } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { GateArt } from '../../components/art/GateArt';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAuthState, useServices } from '../../hooks/useRuntime';
import { privacyCopy } from '../../i18n/privacy';
import { settingsCopy } from '../../i18n/settings';
import { BulletCard, type BulletCardProps } from './components/BulletCard';

const { groups } = privacyCopy;

const CARDS_BY_ROLE: Record<Role, BulletCardProps[]> = {
  student: [
    { icon: 'lock-key', tone: 'primary', ...groups.studentOnly },
    { icon: 'cloud-slash', tone: 'teal', ...groups.deviceOnly },
    { icon: 'pencil-simple', tone: 'purple', ...groups.studentAndTrainer },
    { icon: 'users-three', tone: 'pink', ...groups.studentAndParents },
    { icon: 'info', tone: 'blue', ...groups.studentNotes },
  ],
  parent: [
    { icon: 'check-circle', tone: 'primary', ...groups.parentVisible },
    { icon: 'lock-key', tone: 'purple', ...groups.parentHidden },
    { icon: 'info', tone: 'blue', ...groups.parentNotes },
  ],
  trainer: [
    { icon: 'check-circle', tone: 'primary', ...groups.trainerVisible },
    { icon: 'lock-key', tone: 'purple', ...groups.trainerHidden },
    { icon: 'info', tone: 'blue', ...groups.trainerNotes },
  ],
};

/** Also shown while signed out, where useUser and useAccount throw. */
export function PrivacyScreen(): ReactNode {
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  const ownRole = useAuthState(state => state.user?.role);
  const [role, setRole] = useState(ownRole ?? 'student');
  return (
    <Screen header={<Header title={privacyCopy.title} />}>
      <SegmentedControl
        label={privacyCopy.roleLabel}
        options={ROLES.map(value => ({ value, label: settingsCopy.roleNames[value] }))}
        value={role}
        onChange={setRole}
      />
      <SceneIntro {...privacyCopy.intros[role]} art={GateArt} />
      {CARDS_BY_ROLE[role].map(card => (
        <BulletCard key={card.title} {...card} />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {privacyCopy.footnote}
      </Text>
      <Button
        label={privacyCopy.readNotice}
        variant="secondary"
        onPress={() => openLink(new URL('/privacy', apiUrl).href)}
      />
    </Screen>
  );
}
