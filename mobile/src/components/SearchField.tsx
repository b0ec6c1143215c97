import type { ReactNode } from 'react';
import { commonCopy } from '../i18n/common';
import { TextButton } from './TextButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnifying-glass"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && <TextButton label={commonCopy.clear} onPress={() => onChangeText('')} />
      }
    />
  );
}
