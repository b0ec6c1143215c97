import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { commonCopy } from '../i18n/common';
import { IconButton } from './IconButton';

export function SettingsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="gear-six"
      color="textSecondary"
      label={commonCopy.settings}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
