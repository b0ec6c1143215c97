import { formatCount } from './plural';

export const editorCopy = {
  saved: 'Saved',
  required: 'This can’t be empty.',
  goBack: 'Go back',
  showMore: 'Show more',
  formatNumberRange: (maxValue: number): string => `Enter a whole number from 1 to ${maxValue}.`,
  formatInvalidFields: (fieldCount: number): string =>
    `${formatCount(fieldCount, 'field needs', 'fields need')} another look.`,
};
