import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Header } from '../../../components/Header';
import { SettingsButton } from '../../../components/SettingsButton';
import { TabHeader } from '../../../components/TabHeader';
import { useUser } from '../../../hooks/useAccount';
import { profileCopy } from '../../../i18n/onboarding';

export function ProfileHeader(): ReactNode {
  const { role } = useUser();
  const previousRouteName = useNavigationState(
    state => state.routes[state.routes.findIndex(route => route.name === 'ChangeRole') - 1]?.name,
  );

  if (previousRouteName === undefined) {
    return (
      <TabHeader
        title={profileCopy.title}
        subtitle={role === 'trainer' ? profileCopy.trainerSubtitle : profileCopy.subtitle}
      />
    );
  }
  // The check-in has no other route to Settings, which has sign-out and account deletion.
  return (
    <Header
      title={profileCopy.editTitle}
      action={previousRouteName === 'CheckIn' && <SettingsButton />}
    />
  );
}
