import { TRANSLATION_LANGUAGES } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { EditorSheet } from '../../../components/EditorSheet';
import { OptionCard } from '../../../components/OptionCard';
import { OptionGroup } from '../../../components/OptionGroup';
import { useUpdateAccountSettings } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { settingsCopy } from '../../../i18n/settings';
import { TRANSLATIONS } from '../../../i18n/sources';

export function TranslationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const savedLanguage = useUser().translationLanguage;
  const [translationLanguage, setTranslationLanguage] = useState(savedLanguage);
  const { submit, isPending, error } = useUpdateAccountSettings();
  return (
    <EditorSheet
      title={settingsCopy.translation}
      hasUnsavedChanges={translationLanguage !== savedLanguage}
      isSaving={isPending}
      error={error}
      onSave={() => submit({ translationLanguage }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <OptionGroup label={settingsCopy.translation}>
        {TRANSLATION_LANGUAGES.map(language => (
          <OptionCard
            key={language}
            title={TRANSLATIONS[language].languageName}
            subtitle={TRANSLATIONS[language].translator}
            isSelected={language === translationLanguage}
            onPress={() => setTranslationLanguage(language)}
          />
        ))}
      </OptionGroup>
    </EditorSheet>
  );
}
