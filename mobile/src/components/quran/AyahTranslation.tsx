import type { TranslationLanguage } from '@faseela/domain';
import type { ReactNode } from 'react';
import { ArabicText } from '../ArabicText';
import { Text } from '../Text';

interface AyahTranslationProps {
  text: string;
  language: TranslationLanguage;
  isCentered?: boolean;
}

export function AyahTranslation({ text, language, isCentered }: AyahTranslationProps): ReactNode {
  return language === 'ur' ? (
    <ArabicText
      accessibilityLanguage={language}
      fontSize={19}
      align={isCentered ? 'center' : 'right'}
    >
      {text}
    </ArabicText>
  ) : (
    <Text accessibilityLanguage={language} variant="reading" align={isCentered ? 'center' : 'left'}>
      {text}
    </Text>
  );
}
