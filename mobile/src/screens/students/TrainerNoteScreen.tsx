import { MAX_TRAINER_NOTE_LENGTH, TRAINER_NOTE_STATUSES } from '@faseela/domain';
import type { ReactNode } from 'react';
import type { StudentDetail, TrainerNoteInput } from '../../api/generated';
import { EditorScreen } from '../../components/EditorScreen';
import { OptionCard } from '../../components/OptionCard';
import { OptionGroup } from '../../components/OptionGroup';
import { PersonHeading } from '../../components/PersonHeading';
import { TextField } from '../../components/TextField';
import { useSaveTrainerNote, useStudentDetail } from '../../hooks/api/useStudents';
import { useEditorForm } from '../../hooks/useEditorForm';
import { trainerNoteCopy } from '../../i18n/students';
import { trainerStatusCopy } from '../../i18n/trainerStatus';
import type { ScreenProps } from '../../navigation/types';
import { validateOptionalText } from '../../utils/editorValidation';
import { formatStudentProgress } from '../../utils/studentSummary';
import { ParentPreview } from './components/ParentPreview';
import { StudentQueryScreen } from './components/StudentQueryScreen';
import { styles } from './TrainerNoteScreen.styles';

function TrainerNoteEditor({ student }: { student: StudentDetail }): ReactNode {
  const submission = useSaveTrainerNote(student.id);
  const form = useEditorForm<TrainerNoteInput>(
    { status: student.trainerNote?.status ?? 'steady', note: student.trainerNote?.note ?? '' },
    ({ note }) => ({ note: validateOptionalText(note, MAX_TRAINER_NOTE_LENGTH) }),
  );
  return (
    <EditorScreen
      title={trainerNoteCopy.title}
      form={form}
      submission={submission}
      input={form.values}
      savedMessage={trainerNoteCopy.saved}
    >
      <PersonHeading name={student.displayName} detail={formatStudentProgress(student)} />
      <OptionGroup label={trainerNoteCopy.statusLabel}>
        {TRAINER_NOTE_STATUSES.map(status => (
          <OptionCard
            key={status}
            title={trainerStatusCopy[status].label}
            subtitle={trainerNoteCopy.statusHints[status]}
            isSelected={form.values.status === status}
            onPress={() => form.updateValues({ status })}
          />
        ))}
      </OptionGroup>
      <ParentPreview status={form.values.status} />
      <TextField
        {...form.getFieldProps('note')}
        label={trainerNoteCopy.noteLabel}
        placeholder={trainerNoteCopy.notePlaceholder}
        hint={trainerNoteCopy.notePrivacy}
        maxCharacters={MAX_TRAINER_NOTE_LENGTH}
        multiline
        style={styles.noteInput}
      />
    </EditorScreen>
  );
}

export function TrainerNoteScreen({ route }: ScreenProps<'TrainerNote'>): ReactNode {
  const studentQuery = useStudentDetail(route.params.studentId);
  return (
    <StudentQueryScreen query={studentQuery}>
      {student => <TrainerNoteEditor student={student} />}
    </StudentQueryScreen>
  );
}
