import type { TranslationLanguage } from '@faseela/domain';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../../components/Notice';
import { AyahTranslation } from '../../../components/quran/AyahTranslation';
import { Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useAccount';
import { quranCopy } from '../../../i18n/quran';
import { TRANSLATIONS } from '../../../i18n/sources';

interface TranslationTextProps {
  text: string;
  language: TranslationLanguage;
}

export function TranslationText({ text, language }: TranslationTextProps): ReactNode {
  const { translationLanguage } = useUser();

  // The screen reader's focus stays on the pressed ayah or button.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <>
      <AyahTranslation text={text} language={language} />
      <Text variant="caption" color="textSecondary">
        {TRANSLATIONS[language].translator}
      </Text>
      {language !== translationLanguage && (
        <Notice
          message={quranCopy.formatPendingTranslation(
            TRANSLATIONS[translationLanguage].languageName,
          )}
        />
      )}
    </>
  );
}
