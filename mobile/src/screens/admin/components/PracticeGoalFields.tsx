import { PRACTICE_TYPES } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import type { WeekEditorData } from '../../../hooks/api/useWeekEditing';
import type { EditorForm } from '../../../hooks/useEditorForm';
import { commonCopy } from '../../../i18n/common';
import { practiceEditorCopy } from '../../../i18n/programme';
import { listReferenceOptions } from '../../../utils/contentOptions';
import type { PracticeValues } from '../../../utils/practiceForm';
import { ChoiceField } from './ChoiceField';
import { ContentPickerSheet } from './ContentPickerSheet';

const PRAYER_COUNTS = ['1', '2', '3', '4', '5'];

interface PracticeGoalFieldsProps extends WeekEditorData {
  form: EditorForm<PracticeValues>;
}

/** Edits `type`, `refId` and `targetCount`. */
export function PracticeGoalFields({ form, week, content }: PracticeGoalFieldsProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { type, refId, targetCount } = form.values;
  const options = listReferenceOptions(type, week.number, content);
  const selectedOption = options.find(option => option.value === refId) ?? options[0];

  function handleReferenceSelect(value: string | null): void {
    // A practice for one named prayer has no count.
    form.updateValues({ refId: value, targetCount: type === 'prayer' && value ? '' : targetCount });
  }

  return (
    <>
      <ChoiceField
        label={practiceEditorCopy.type}
        options={PRACTICE_TYPES}
        columnCount={3}
        formatOption={option => commonCopy.toolNames[option]}
        value={type}
        onChange={value => form.updateValues({ type: value, refId: null, targetCount: '' })}
      />
      {selectedOption && (
        <ListRow
          variant="card"
          leading={<IconTile {...TOOL_APPEARANCE[type]} />}
          overline={practiceEditorCopy.reference}
          title={selectedOption.title}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {type === 'prayer' && refId === null && (
        <ChoiceField
          label={practiceEditorCopy.prayerCount}
          options={PRAYER_COUNTS}
          formatOption={String}
          value={targetCount || '1'}
          onChange={value => form.updateValues({ targetCount: value })}
        />
      )}
      {type === 'tasbih' && (
        <TextField
          {...form.getFieldProps('targetCount')}
          label={practiceEditorCopy.tasbihCount}
          hint={practiceEditorCopy.tasbihCountHint}
          inputMode="numeric"
        />
      )}
      {isPickerOpen && (
        <ContentPickerSheet
          title={commonCopy.toolNames[type]}
          options={options}
          selectedValue={refId}
          onSelect={handleReferenceSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
