import {
  countCharacters,
  MAX_CONTENT_LENGTHS,
  MAX_SEERAH_PARAGRAPHS,
  normalizeDigits,
  type SourceCollection,
} from '@faseela/domain';
import type { HadithInput, SeerahChapterInput, WeekOverviewInput } from '../api/generated';
import { editorCopy } from '../i18n/editor';
import { chapterEditorCopy, overviewEditorCopy } from '../i18n/programme';
import { validateOptionalText, validateRequiredText, type FieldErrors } from './editorValidation';

interface HadithValues extends Omit<HadithInput, 'source'> {
  collection: SourceCollection;
  sourceNumber: string;
}

interface ChapterValues extends Omit<SeerahChapterInput, 'paragraphs'> {
  /** The paragraphs, separated by line breaks. */
  body: string;
}

/** A draft may be saved without a title or a surah; a published week may not. */
export function validateOverviewValues(
  { title, introduction, surahIds }: WeekOverviewInput,
  isPublished: boolean,
): FieldErrors<WeekOverviewInput> {
  const validateTitle = isPublished ? validateRequiredText : validateOptionalText;
  return {
    title: validateTitle(title, MAX_CONTENT_LENGTHS.weekTitle),
    introduction: validateOptionalText(introduction, MAX_CONTENT_LENGTHS.sentence),
    surahIds: isPublished && surahIds.length === 0 ? overviewEditorCopy.surahRequired : undefined,
  };
}

export function convertToHadithValues(hadith: HadithInput | undefined): HadithValues {
  const { title = '', arabic = '', text = '', narrator = '', application = '' } = hadith ?? {};
  const { collection = 'bukhari', number: sourceNumber = '' } = hadith?.source ?? {};
  return { title, arabic, text, narrator, application, collection, sourceNumber };
}

export function validateHadithValues(values: HadithValues): FieldErrors<HadithValues> {
  return {
    title: validateRequiredText(values.title, MAX_CONTENT_LENGTHS.title),
    arabic: validateRequiredText(values.arabic, MAX_CONTENT_LENGTHS.paragraph),
    text: validateRequiredText(values.text, MAX_CONTENT_LENGTHS.paragraph),
    narrator: validateOptionalText(values.narrator, MAX_CONTENT_LENGTHS.title),
    application: validateRequiredText(values.application, MAX_CONTENT_LENGTHS.sentence),
    sourceNumber: validateRequiredText(values.sourceNumber, MAX_CONTENT_LENGTHS.sourceNumber),
  };
}

export function convertToHadithInput({
  collection,
  sourceNumber,
  ...fields
}: HadithValues): HadithInput {
  return { ...fields, source: { collection, number: normalizeDigits(sourceNumber) } };
}

export function convertToChapterValues(chapter: SeerahChapterInput | undefined): ChapterValues {
  const { title = '', period = '', paragraphs = [], question = '' } = chapter ?? {};
  return { title, period, question, body: paragraphs.join('\n\n') };
}

function splitParagraphs(body: string): string[] {
  return body
    .split(/[\r\n\u2029]/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

function validateParagraphs(paragraphs: string[]): string | undefined {
  if (paragraphs.length === 0) {
    return editorCopy.required;
  }
  if (paragraphs.length > MAX_SEERAH_PARAGRAPHS) {
    return chapterEditorCopy.tooManyParagraphs;
  }
  const longIndex = paragraphs.findIndex(
    paragraph => countCharacters(paragraph) > MAX_CONTENT_LENGTHS.paragraph,
  );
  return longIndex >= 0 ? chapterEditorCopy.formatLongParagraph(longIndex + 1) : undefined;
}

export function validateChapterValues(values: ChapterValues): FieldErrors<ChapterValues> {
  return {
    title: validateRequiredText(values.title, MAX_CONTENT_LENGTHS.title),
    period: validateOptionalText(values.period, MAX_CONTENT_LENGTHS.title),
    body: validateParagraphs(splitParagraphs(values.body)),
    question: validateRequiredText(values.question, MAX_CONTENT_LENGTHS.sentence),
  };
}

export function convertToChapterInput({ body, ...fields }: ChapterValues): SeerahChapterInput {
  return { ...fields, paragraphs: splitParagraphs(body) };
}
