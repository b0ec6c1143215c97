import { MAX_CONTENT_LENGTHS } from '@faseela/domain';
import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/EditorScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { TextField } from '../../components/TextField';
import { TOOL_APPEARANCE } from '../../components/toolAppearance';
import {
  useSaveWeekOverview,
  useWeekEditorData,
  type WeekEditorData,
} from '../../hooks/api/useWeekEditing';
import { useEditorForm } from '../../hooks/useEditorForm';
import { overviewEditorCopy } from '../../i18n/programme';
import type { ScreenProps } from '../../navigation/types';
import { validateOverviewValues } from '../../utils/weekForms';
import { EditorIntro } from './components/EditorIntro';
import { SurahsField } from './components/SurahsField';

function OverviewEditor({ week, content }: WeekEditorData): ReactNode {
  const { title, introduction, surahIds } = week;
  const submission = useSaveWeekOverview(week.number);
  const form = useEditorForm({ title, introduction, surahIds }, values =>
    validateOverviewValues(values, week.published),
  );
  return (
    <EditorScreen
      title={overviewEditorCopy.formatTitle(week.number)}
      form={form}
      submission={submission}
      input={form.values}
    >
      <EditorIntro {...TOOL_APPEARANCE.custom} {...overviewEditorCopy.intro} />
      <TextField
        {...form.getFieldProps('title')}
        label={overviewEditorCopy.title}
        maxCharacters={MAX_CONTENT_LENGTHS.weekTitle}
      />
      <TextField
        {...form.getFieldProps('introduction')}
        label={overviewEditorCopy.introduction}
        hint={overviewEditorCopy.introductionHint}
        maxCharacters={MAX_CONTENT_LENGTHS.sentence}
        multiline
      />
      <SurahsField
        content={content}
        surahIds={form.values.surahIds}
        error={form.errors.surahIds}
        onChange={ids => form.updateValues({ surahIds: ids })}
      />
    </EditorScreen>
  );
}

export function OverviewEditorScreen({ route }: ScreenProps<'OverviewEditor'>): ReactNode {
  const { weekNumber } = route.params;
  const query = useWeekEditorData(weekNumber);
  return (
    <QueryScreen title={overviewEditorCopy.formatTitle(weekNumber)} query={query}>
      {data => <OverviewEditor {...data} />}
    </QueryScreen>
  );
}
