import { MAX_CONTENT_LENGTHS, MAX_DHIKR_TARGET, MAX_PRACTICE_MINUTES } from '@faseela/domain';
import type { PracticeInput, PracticeItem, Week } from '../api/generated';
import {
  parseInteger,
  validateInteger,
  validateOptionalText,
  validateRequiredText,
  type FieldErrors,
} from './editorValidation';
import { listDayPractices } from './programme';

/** The numbers are held as they were typed. */
export interface PracticeValues extends Omit<PracticeInput, 'minutes' | 'targetCount'> {
  minutes: string;
  targetCount: string;
}

export function createEmptyPracticeValues(
  week: Week & { isOpened: boolean },
  dayIndex: number,
): PracticeValues {
  return {
    dayIndex,
    position: listDayPractices(week, dayIndex).length,
    type: 'custom',
    label: '',
    detail: '',
    minutes: '2',
    required: !week.isOpened,
    refId: null,
    targetCount: '',
  };
}

export function convertToPracticeValues(
  week: Week,
  { id, ...practice }: PracticeItem,
): PracticeValues {
  return {
    ...practice,
    position: listDayPractices(week, practice.dayIndex).findIndex(entry => entry.id === id),
    minutes: String(practice.minutes),
    targetCount: String(practice.targetCount ?? ''),
  };
}

export function validatePracticeValues(values: PracticeValues): FieldErrors<PracticeValues> {
  return {
    label: validateRequiredText(values.label, MAX_CONTENT_LENGTHS.title),
    detail: validateOptionalText(values.detail, MAX_CONTENT_LENGTHS.sentence),
    minutes: validateInteger(values.minutes, MAX_PRACTICE_MINUTES),
    targetCount:
      values.targetCount.trim() === ''
        ? undefined
        : validateInteger(values.targetCount, MAX_DHIKR_TARGET),
  };
}

export function convertToPracticeInput(values: PracticeValues): PracticeInput {
  return {
    ...values,
    minutes: parseInteger(values.minutes) ?? 0,
    targetCount: parseInteger(values.targetCount),
  };
}
