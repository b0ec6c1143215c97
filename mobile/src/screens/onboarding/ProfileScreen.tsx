import { countCharacters, MAX_DISPLAY_NAME_LENGTH } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { PalmArt } from '../../components/art/PalmArt';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { OptionGroup } from '../../components/OptionGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { TextField } from '../../components/TextField';
import { useUpdateProfile } from '../../hooks/api/useUserAccount';
import { useUser } from '../../hooks/useAccount';
import { commonCopy } from '../../i18n/common';
import { profileCopy } from '../../i18n/onboarding';
import type { ScreenProps } from '../../navigation/types';
import { WelcomeBanner } from './components/WelcomeBanner';

export function ProfileScreen({
  navigation,
  route,
}: ScreenProps<'Profile' | 'ChangeRole'>): ReactNode {
  const user = useUser();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [role, setRole] = useState(user.role);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const profileUpdate = useUpdateProfile();
  const nameLength = countCharacters(displayName);
  const isTrainer = role === 'trainer';
  const isEditing = route.name === 'ChangeRole';
  const header = isEditing ? (
    <Header title={profileCopy.editTitle} />
  ) : (
    <TabHeader
      title={profileCopy.title}
      subtitle={isTrainer ? profileCopy.trainerSubtitle : profileCopy.subtitle}
    />
  );

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (role && nameLength > 0 && nameLength <= MAX_DISPLAY_NAME_LENGTH) {
      // A changed role replaces the navigator, which leaves this screen by itself.
      const shouldGoBack = isEditing && role === user.role;
      profileUpdate.submit(
        { role, displayName },
        { onSuccess: shouldGoBack ? () => navigation.goBack() : undefined },
      );
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {hasSubmitted && !role && <Notice variant="error" message={profileCopy.roleRequired} />}
          <ErrorNotice error={profileUpdate.error} />
          <Button
            label={isEditing ? commonCopy.save : commonCopy.continue}
            isLoading={profileUpdate.isPending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <WelcomeBanner />
      <TextField
        label={profileCopy.nameLabel}
        value={displayName}
        onChangeText={setDisplayName}
        hint={profileCopy.nameHints[role ?? 'student']}
        error={hasSubmitted && nameLength === 0 ? profileCopy.nameRequired : null}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      {!isTrainer && (
        <>
          <SectionHeader variant="label" title={profileCopy.roleLabel} />
          <OptionGroup label={profileCopy.roleLabel}>
            <OptionCard
              {...profileCopy.roles.student}
              leading={<PalmArt stageNumber={2} width={56} />}
              isSelected={role === 'student'}
              onPress={() => setRole('student')}
            />
            <OptionCard
              {...profileCopy.roles.parent}
              leading={<PalmArt stageNumber={4} width={56} />}
              isSelected={role === 'parent'}
              onPress={() => setRole('parent')}
            />
          </OptionGroup>
        </>
      )}
      {isEditing && (
        <DiscardGuard
          hasUnsavedChanges={displayName !== user.displayName && !profileUpdate.isPending}
        />
      )}
    </Screen>
  );
}
