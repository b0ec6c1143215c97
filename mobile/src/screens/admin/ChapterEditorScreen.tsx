import { MAX_CONTENT_LENGTHS } from '@faseela/domain';
import type { ReactNode } from 'react';
import type { EditableWeek } from '../../api/generated';
import { EditorScreen } from '../../components/EditorScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { TextField } from '../../components/TextField';
import { TOOL_APPEARANCE } from '../../components/toolAppearance';
import { useSaveSeerahChapter, useWeekEditorData } from '../../hooks/api/useWeekEditing';
import { useEditorForm } from '../../hooks/useEditorForm';
import { chapterEditorCopy } from '../../i18n/programme';
import type { ScreenProps } from '../../navigation/types';
import {
  convertToChapterInput,
  convertToChapterValues,
  validateChapterValues,
} from '../../utils/weekForms';
import { styles } from './ChapterEditorScreen.styles';
import { EditorIntro } from './components/EditorIntro';

function ChapterEditor({ week }: { week: EditableWeek }): ReactNode {
  const submission = useSaveSeerahChapter(week.number);
  const form = useEditorForm(convertToChapterValues(week.seerahChapter), validateChapterValues);
  return (
    <EditorScreen
      title={chapterEditorCopy.formatTitle(week.number)}
      form={form}
      submission={submission}
      input={convertToChapterInput(form.values)}
    >
      <EditorIntro {...TOOL_APPEARANCE.seerah} {...chapterEditorCopy.intro} />
      <TextField
        {...form.getFieldProps('title')}
        label={chapterEditorCopy.title}
        maxCharacters={MAX_CONTENT_LENGTHS.title}
      />
      <TextField
        {...form.getFieldProps('period')}
        label={chapterEditorCopy.period}
        maxCharacters={MAX_CONTENT_LENGTHS.title}
      />
      <TextField
        {...form.getFieldProps('body')}
        label={chapterEditorCopy.body}
        hint={chapterEditorCopy.bodyHint}
        multiline
        style={styles.bodyInput}
      />
      <TextField
        {...form.getFieldProps('question')}
        label={chapterEditorCopy.question}
        maxCharacters={MAX_CONTENT_LENGTHS.sentence}
        multiline
      />
    </EditorScreen>
  );
}

export function ChapterEditorScreen({ route }: ScreenProps<'ChapterEditor'>): ReactNode {
  const { weekNumber } = route.params;
  const query = useWeekEditorData(weekNumber);
  return (
    <QueryScreen title={chapterEditorCopy.formatTitle(weekNumber)} query={query}>
      {({ week }) => <ChapterEditor week={week} />}
    </QueryScreen>
  );
}
