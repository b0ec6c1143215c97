import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { quranCopy } from '../i18n/quran';
import { IconButton } from './IconButton';

interface HideWordsButtonProps {
  isHidden: boolean;
  onChange: (isHidden: boolean) => void;
}

export function HideWordsButton({ isHidden, onChange }: HideWordsButtonProps): ReactNode {
  return (
    <IconButton
      icon={isHidden ? EyeIcon : EyeSlashIcon}
      label={isHidden ? quranCopy.showWords : quranCopy.hideWords}
      onPress={() => onChange(!isHidden)}
    />
  );
}
