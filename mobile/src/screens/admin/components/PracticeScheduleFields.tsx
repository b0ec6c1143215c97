import type { ReactNode } from 'react';
import type { EditableWeek } from '../../../api/generated';
import { FieldGroup } from '../../../components/FieldGroup';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import type { EditorForm } from '../../../hooks/useEditorForm';
import { practiceEditorCopy } from '../../../i18n/programme';
import type { PracticeValues } from '../../../utils/practiceForm';
import { listDayPractices } from '../../../utils/programme';
import { DayTabs } from '../../week/components/DayTabs';
import { ChoiceField } from './ChoiceField';

interface PracticeScheduleFieldsProps {
  form: EditorForm<PracticeValues>;
  week: EditableWeek;
  practiceId?: number;
  /** True for a required practice of an opened week, of which only `position` is offered. */
  isLocked: boolean;
}

/** Edits `required`, `dayIndex` and `position`. */
export function PracticeScheduleFields({
  form,
  week,
  practiceId,
  isLocked,
}: PracticeScheduleFieldsProps): ReactNode {
  const { values, updateValues } = form;
  const countOtherPractices = (dayIndex: number): number =>
    listDayPractices(week, dayIndex).filter(({ id }) => id !== practiceId).length;
  const positions = Array.from(
    { length: countOtherPractices(values.dayIndex) + 1 },
    (_, index) => index,
  );
  return (
    <>
      {!isLocked && (
        <>
          <ListGroup>
            <SwitchRow
              title={practiceEditorCopy.required}
              subtitle={
                week.isOpened ? practiceEditorCopy.requiredLocked : practiceEditorCopy.requiredHint
              }
              value={values.required}
              disabled={week.isOpened && !values.required}
              onChange={required => updateValues({ required })}
            />
          </ListGroup>
          <FieldGroup label={practiceEditorCopy.day}>
            <DayTabs
              selectedDayIndex={values.dayIndex}
              isDayFinished={() => false}
              onSelect={dayIndex =>
                updateValues({
                  dayIndex,
                  position: Math.min(values.position, countOtherPractices(dayIndex)),
                })
              }
            />
          </FieldGroup>
        </>
      )}
      {positions.length > 1 && (
        <ChoiceField
          label={practiceEditorCopy.position}
          options={positions}
          formatOption={position => String(position + 1)}
          value={values.position}
          onChange={position => updateValues({ position })}
        />
      )}
    </>
  );
}
