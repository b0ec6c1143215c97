import { MAX_CONTENT_LENGTHS } from '@faseela/domain';
import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/EditorScreen';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { TextField } from '../../components/TextField';
import { TOOL_APPEARANCE } from '../../components/toolAppearance';
import {
  useSavePractice,
  useWeekEditorData,
  type WeekEditorData,
} from '../../hooks/api/useWeekEditing';
import { useEditorForm } from '../../hooks/useEditorForm';
import { commonCopy } from '../../i18n/common';
import { practiceEditorCopy } from '../../i18n/programme';
import type { ScreenProps } from '../../navigation/types';
import {
  convertToPracticeInput,
  convertToPracticeValues,
  createEmptyPracticeValues,
  validatePracticeValues,
} from '../../utils/practiceForm';
import { DeletePracticeButton } from './components/DeletePracticeButton';
import { EditorIntro } from './components/EditorIntro';
import { PracticeGoalFields } from './components/PracticeGoalFields';
import { PracticeScheduleFields } from './components/PracticeScheduleFields';

interface PracticeEditorProps extends WeekEditorData {
  title: string;
  dayIndex: number;
  practiceId?: number;
}

function PracticeEditor({
  title,
  week,
  content,
  dayIndex,
  practiceId,
}: PracticeEditorProps): ReactNode {
  const practice = week.practices.find(({ id }) => id === practiceId);
  const submission = useSavePractice(week.number, practiceId);
  const form = useEditorForm(
    practice ? convertToPracticeValues(week, practice) : createEmptyPracticeValues(week, dayIndex),
    validatePracticeValues,
  );
  const isLocked = week.isOpened && practice?.required === true;
  return (
    <EditorScreen
      title={title}
      form={form}
      submission={submission}
      input={convertToPracticeInput(form.values)}
    >
      <EditorIntro
        {...TOOL_APPEARANCE[form.values.type]}
        title={commonCopy.toolNames[form.values.type]}
        message={practiceEditorCopy.formatWeekDay(week.number, form.values.dayIndex)}
      />
      {isLocked ? (
        <Notice message={practiceEditorCopy.lockedNotice} />
      ) : (
        <PracticeGoalFields form={form} week={week} content={content} />
      )}
      <TextField
        {...form.getFieldProps('label')}
        label={practiceEditorCopy.label}
        maxCharacters={MAX_CONTENT_LENGTHS.title}
      />
      <TextField
        {...form.getFieldProps('detail')}
        label={practiceEditorCopy.detail}
        maxCharacters={MAX_CONTENT_LENGTHS.sentence}
        multiline
      />
      <TextField
        {...form.getFieldProps('minutes')}
        label={practiceEditorCopy.minutes}
        inputMode="numeric"
      />
      <PracticeScheduleFields form={form} week={week} practiceId={practiceId} isLocked={isLocked} />
      {week.isOpened && !isLocked && <Notice message={practiceEditorCopy.deletionLocked} />}
      {!week.isOpened && practiceId !== undefined && (
        <DeletePracticeButton
          weekNumber={week.number}
          practiceId={practiceId}
          onDeleted={() => form.closeForm(practiceEditorCopy.deleted)}
        />
      )}
    </EditorScreen>
  );
}

export function PracticeEditorScreen({ route }: ScreenProps<'PracticeEditor'>): ReactNode {
  const { weekNumber, dayIndex, practiceId } = route.params;
  const query = useWeekEditorData(weekNumber);
  const title =
    practiceId === undefined ? practiceEditorCopy.newTitle : practiceEditorCopy.editTitle;
  return (
    <QueryScreen title={title} query={query}>
      {data => (
        <PracticeEditor {...data} title={title} dayIndex={dayIndex} practiceId={practiceId} />
      )}
    </QueryScreen>
  );
}
