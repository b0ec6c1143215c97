import { MAX_CONTENT_LENGTHS, SOURCE_COLLECTIONS } from '@faseela/domain';
import type { ReactNode } from 'react';
import type { EditableWeek } from '../../api/generated';
import { EditorScreen } from '../../components/EditorScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { TextField } from '../../components/TextField';
import { TOOL_APPEARANCE } from '../../components/toolAppearance';
import { useSaveWeekHadith, useWeekEditorData } from '../../hooks/api/useWeekEditing';
import { useEditorForm } from '../../hooks/useEditorForm';
import { hadithEditorCopy } from '../../i18n/programme';
import { COLLECTION_NAMES } from '../../i18n/sources';
import type { ScreenProps } from '../../navigation/types';
import {
  convertToHadithInput,
  convertToHadithValues,
  validateHadithValues,
} from '../../utils/weekForms';
import { ChoiceField } from './components/ChoiceField';
import { EditorIntro } from './components/EditorIntro';
import { styles } from './HadithEditorScreen.styles';

function HadithEditor({ week }: { week: EditableWeek }): ReactNode {
  const submission = useSaveWeekHadith(week.number);
  const form = useEditorForm(convertToHadithValues(week.hadith), validateHadithValues);
  return (
    <EditorScreen
      title={hadithEditorCopy.formatTitle(week.number)}
      form={form}
      submission={submission}
      input={convertToHadithInput(form.values)}
    >
      <EditorIntro {...TOOL_APPEARANCE.hadith} {...hadithEditorCopy.intro} />
      <TextField
        {...form.getFieldProps('title')}
        label={hadithEditorCopy.title}
        maxCharacters={MAX_CONTENT_LENGTHS.title}
      />
      <TextField
        {...form.getFieldProps('arabic')}
        label={hadithEditorCopy.arabic}
        maxCharacters={MAX_CONTENT_LENGTHS.paragraph}
        multiline
        autoCorrect={false}
        style={styles.arabicInput}
      />
      <TextField
        {...form.getFieldProps('text')}
        label={hadithEditorCopy.text}
        maxCharacters={MAX_CONTENT_LENGTHS.paragraph}
        multiline
      />
      <TextField
        {...form.getFieldProps('narrator')}
        label={hadithEditorCopy.narrator}
        maxCharacters={MAX_CONTENT_LENGTHS.title}
        autoCapitalize="words"
      />
      <ChoiceField
        label={hadithEditorCopy.collection}
        options={SOURCE_COLLECTIONS}
        formatOption={collection => COLLECTION_NAMES[collection]}
        value={form.values.collection}
        onChange={collection => form.updateValues({ collection })}
      />
      <TextField
        {...form.getFieldProps('sourceNumber')}
        label={hadithEditorCopy.sourceNumber}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...form.getFieldProps('application')}
        label={hadithEditorCopy.application}
        maxCharacters={MAX_CONTENT_LENGTHS.sentence}
        multiline
      />
    </EditorScreen>
  );
}

export function HadithEditorScreen({ route }: ScreenProps<'HadithEditor'>): ReactNode {
  const { weekNumber } = route.params;
  const query = useWeekEditorData(weekNumber);
  return (
    <QueryScreen title={hadithEditorCopy.formatTitle(weekNumber)} query={query}>
      {({ week }) => <HadithEditor week={week} />}
    </QueryScreen>
  );
}
