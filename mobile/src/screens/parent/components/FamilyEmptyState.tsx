import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TextButton } from '../../../components/TextButton';
import { useUser } from '../../../hooks/useAccount';
import { familyCopy } from '../../../i18n/family';
import { FamilyPalmsArt } from '../art/FamilyPalmsArt';

/** Relative to the window height, so that the button stays in view on a small phone. */
const ART_WIDTH_RATIO = 0.28;

export function FamilyEmptyState({ onAddStudent }: { onAddStudent: () => void }): ReactNode {
  const navigation = useNavigation();
  const { canChangeRole } = useUser();
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      title={familyCopy.empty.title}
      message={familyCopy.empty.message}
      art={<FamilyPalmsArt width={height * ART_WIDTH_RATIO} />}
      action={
        <>
          <Button label={familyCopy.addStudent} icon="plus" onPress={onAddStudent} />
          {canChangeRole && (
            <TextButton
              label={familyCopy.empty.changeRole}
              onPress={() => navigation.navigate('ChangeRole')}
            />
          )}
        </>
      }
    />
  );
}
