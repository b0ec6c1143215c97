import { TRANSLATION_LANGUAGES } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { OptionCard } from '../../../components/OptionCard';
import { useUpdateAccountSettings } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { commonCopy } from '../../../i18n/common';
import { settingsCopy } from '../../../i18n/settings';
import { TRANSLATIONS } from '../../../i18n/sources';

export function TranslationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [translationLanguage, setTranslationLanguage] = useState(useUser().translationLanguage);
  const { submit, isPending, error } = useUpdateAccountSettings();
  return (
    <BottomSheet
      title={settingsCopy.translation}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={commonCopy.save}
            isLoading={isPending}
            onPress={() => submit({ translationLanguage }, { onSuccess: onClose })}
          />
        </>
      }
    >
      {TRANSLATION_LANGUAGES.map(language => (
        <OptionCard
          key={language}
          title={TRANSLATIONS[language].languageName}
          subtitle={TRANSLATIONS[language].translator}
          isSelected={language === translationLanguage}
          onPress={() => setTranslationLanguage(language)}
        />
      ))}
    </BottomSheet>
  );
}
