import { validateInteger } from '../../src/utils/editorValidation';
import { convertToPracticeInput, convertToPracticeValues } from '../../src/utils/practiceForm';
import {
  convertToChapterInput,
  validateChapterValues,
  validateOverviewValues,
} from '../../src/utils/weekForms';
import { findPublicationBlocker } from '../../src/utils/weekPublication';
import { createPractice } from '../support/fixtures';

const DRAFT = {
  number: 4,
  title: 'Steady steps',
  published: false,
  waitingStudentCount: 0,
  missingParts: [],
  incompleteDayIndexes: [],
  lastPublishedWeek: 3,
};
const CHAPTER = { title: 'Makkah', period: '', question: 'Why there?' };

describe('findPublicationBlocker', () => {
  it('returns null for a complete draft that is next in order', () => {
    expect(findPublicationBlocker(DRAFT)).toBeNull();
  });

  it('names every missing part and day', () => {
    expect(
      findPublicationBlocker({
        ...DRAFT,
        missingParts: ['title', 'hadith'],
        incompleteDayIndexes: [2, 5],
      }),
    ).toBe('To publish, add a title, a hadith and a required practice on days 2 and 5.');
  });

  it('names the week that must be published first', () => {
    expect(findPublicationBlocker({ ...DRAFT, lastPublishedWeek: 1 })).toBe(
      'Publish week 2 first.',
    );
  });
});

describe('validateInteger', () => {
  it.each(['1', ' 60 ', '١٢'])('accepts %j', text => {
    expect(validateInteger(text, 60)).toBeUndefined();
  });

  it.each(['', '0', '61', '1.5', '-2', '5 min'])('rejects %j', text => {
    expect(validateInteger(text, 60)).toBe('Enter a whole number from 1 to 60.');
  });
});

describe('validateOverviewValues', () => {
  it.each([
    [false, {}],
    [
      true,
      { title: 'This can’t be empty.', surahIds: 'A published week needs at least one surah.' },
    ],
  ])('validates empty values when isPublished is %s', (isPublished, expectedErrors) => {
    expect(
      validateOverviewValues({ title: ' ', introduction: '', surahIds: [] }, isPublished),
    ).toEqual(expectedErrors);
  });
});

describe('the chapter form', () => {
  it('splits pasted text at any line break', () => {
    expect(
      convertToChapterInput({ ...CHAPTER, body: 'One. \r\n\r\nTwo.\nThree.\n' }).paragraphs,
    ).toEqual(['One.', 'Two.', 'Three.']);
  });

  it('names the paragraph that is too long', () => {
    expect(validateChapterValues({ ...CHAPTER, body: `One.\n${'a'.repeat(2001)}` }).body).toBe(
      'Paragraph 2 is too long. Split it in two.',
    );
  });
});

describe('the practice form', () => {
  it('submits an unedited practice unchanged, at its position', () => {
    const practice = createPractice({
      id: 2,
      type: 'tasbih',
      refId: 'subhanallah',
      targetCount: 33,
    });
    const week = {
      ...DRAFT,
      introduction: '',
      surahIds: [1],
      practices: [createPractice({ id: 1 }), practice],
    };

    const input = convertToPracticeInput(convertToPracticeValues(week, practice));

    expect(input).toEqual({ ...practice, id: undefined, position: 1 });
  });
});
