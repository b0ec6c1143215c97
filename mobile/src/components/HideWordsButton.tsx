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
      icon={isHidden ? 'eye' : 'eye-slash'}
      label={isHidden ? quranCopy.showWords : quranCopy.hideWords}
      onPress={() => onChange(!isHidden)}
    />
  );
}
