import { describe, expect, it } from 'vitest';
import { postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import { readContentFiles } from '../content/contentFiles';
import { importContent } from '../content/contentImport';
import { getContentVersion } from '../content/contentVersion';
import type { Content, PracticeItem } from '../content/schemas';
import { listWeekPractices } from '../content/service';
import type { EditableWeek, PracticeInput } from './schemas';

const OVERVIEW = { title: 'Corrected', introduction: '', surahIds: [1] };
const HADITH = {
  title: 'Sincerity',
  arabic: 'الدِّينُ النَّصِيحَةُ',
  text: 'The religion is sincerity.',
  narrator: '',
  application: 'Mean what you say today.',
  source: { collection: 'muslim', number: '55' },
};
const CHAPTER = {
  title: 'Makkah',
  period: '',
  paragraphs: ['A valley town.'],
  question: 'Why there?',
};
const PRACTICE: PracticeInput = {
  dayIndex: 1,
  position: 0,
  type: 'custom',
  label: 'Smile',
  detail: '',
  minutes: 1,
  required: false,
  refId: null,
  targetCount: null,
};

const EDITS = [
  ['put', 'overview', OVERVIEW],
  ['put', 'hadith', HADITH],
  ['put', 'seerah-chapter', CHAPTER],
  ['post', 'practices', PRACTICE],
] as const;

interface EditingFixture extends TestServer {
  admin: TestAccount;
  student: TestAccount;
  listPractices: (weekNumber: number, required: boolean) => PracticeItem[];
}

/** Week 1 is opened, week 2 is published but unopened, and week 3 is a draft. */
async function createEditingFixture(): Promise<EditingFixture> {
  const context = await createTestContext({ publishedWeekCount: 2 });
  return {
    ...context,
    admin: context.createTrainer({ isAdmin: true }),
    student: context.createStudent({ finishedDayCount: 1 }),
    listPractices: (weekNumber, required) =>
      listWeekPractices(context.dependencies.database, weekNumber).filter(
        practice => practice.required === required,
      ),
  };
}

describe.each(EDITS)('%s /admin/weeks/{weekNumber}/%s', (method, part, body) => {
  it('renews the content version', async () => {
    const { admin, dependencies } = await createEditingFixture();
    const previousVersion = getContentVersion(dependencies.database);

    await admin.client[method](`/admin/weeks/1/${part}`, body);

    expect(getContentVersion(dependencies.database)).not.toBe(previousVersion);
  });

  it('is not overwritten by the import of changed files', async () => {
    const { admin, dependencies } = await createEditingFixture();
    const expectedResponse = await admin.client[method](`/admin/weeks/3/${part}`, body);
    const content = readContentFiles();

    importContent(dependencies.database, {
      ...content,
      weeks: content.weeks.map(week => ({ ...week, title: 'Changed in the file' })),
    });

    expect(await admin.client.get('/admin/weeks/3')).toEqual(expectedResponse);
  });
});

describe('a week that a student has opened', () => {
  it('serves corrected text to students', async () => {
    const { admin, student } = await createEditingFixture();

    await admin.client.put('/admin/weeks/1/hadith', HADITH);

    expect((await student.client.get<Content>('/content')).body.hadith[0]).toEqual({
      ...HADITH,
      weekNumber: 1,
    });
  });

  it('keeps the id and the completion of a practice whose label is corrected', async () => {
    const { admin, student, listPractices } = await createEditingFixture();
    const [practice] = listPractices(1, true);

    await admin.client.put('/admin/weeks/1/practices/1', {
      ...practice,
      position: 0,
      label: 'Corrected',
    });

    expect(listPractices(1, true)[0]).toMatchObject({ id: 1, label: 'Corrected' });
    expect((await postSync(student)).snapshot.completedPracticeIds).toContain(1);
  });

  it.each([
    { required: false },
    { dayIndex: 2 },
    { type: 'sunnah', refId: null, targetCount: null },
  ])('refuses the change %o to a required practice', async changes => {
    const { admin, listPractices } = await createEditingFixture();
    const [practice] = listPractices(1, true);

    const response = await admin.client.put('/admin/weeks/1/practices/1', {
      ...practice,
      position: 0,
      ...changes,
    });

    expect(response.body.code).toBe('week_in_use');
  });

  it('refuses to make an optional practice required', async () => {
    const { admin, listPractices } = await createEditingFixture();
    const [practice] = listPractices(1, false);

    const response = await admin.client.put(`/admin/weeks/1/practices/${practice?.id}`, {
      ...practice,
      position: 0,
      required: true,
    });

    expect(response.body.code).toBe('week_in_use');
  });

  it('refuses a new required practice', async () => {
    const { admin } = await createEditingFixture();

    expect(
      (await admin.client.post('/admin/weeks/1/practices', { ...PRACTICE, required: true })).body
        .code,
    ).toBe('week_in_use');
  });

  it.each([true, false])('refuses to delete a practice with required %s', async required => {
    const { admin, listPractices } = await createEditingFixture();
    const [practice] = listPractices(1, required);

    expect((await admin.client.delete(`/admin/weeks/1/practices/${practice?.id}`)).body.code).toBe(
      'week_in_use',
    );
  });
});

describe('a published week', () => {
  it('rolls back an edit that removes its last surah', async () => {
    const { admin } = await createEditingFixture();
    const expectedResponse = await admin.client.get('/admin/weeks/2');

    const response = await admin.client.put('/admin/weeks/2/overview', {
      ...OVERVIEW,
      surahIds: [],
    });

    expect(response.body.code).toBe('week_incomplete');
    expect(await admin.client.get('/admin/weeks/2')).toEqual(expectedResponse);
  });
});

describe('a draft', () => {
  it('is saved incomplete, with its missing parts named', async () => {
    const { admin } = await createEditingFixture();

    const { body } = await admin.client.put<EditableWeek>('/admin/weeks/3/overview', {
      title: ' ',
      introduction: '',
      surahIds: [],
    });

    expect(body.missingParts).toEqual(['title', 'surah']);
  });

  it('inserts a practice at its position', async () => {
    const { admin } = await createEditingFixture();

    const { body } = await admin.client.post<EditableWeek>('/admin/weeks/3/practices', {
      ...PRACTICE,
      position: 1,
    });

    expect(body.practices[1]?.label).toBe('Smile');
  });

  it('deletes a practice', async () => {
    const { admin, listPractices } = await createEditingFixture();
    const [practice, ...expectedPractices] = listPractices(3, true);

    await admin.client.delete(`/admin/weeks/3/practices/${practice?.id}`);

    expect(listPractices(3, true)).toEqual(expectedPractices);
  });

  it('returns 404 for a practice of another week', async () => {
    const { admin } = await createEditingFixture();

    expect((await admin.client.delete('/admin/weeks/3/practices/1')).status).toBe(404);
  });

  it.each([
    [{ type: 'quran', refId: '115' }, /^refId/],
    [{ type: 'hadith', refId: '4' }, /^refId/],
    [{ type: 'prayer', targetCount: 6 }, /^targetCount/],
    [{ label: ' ' }, /^label/],
  ])('returns 400 for a practice with %o', async (changes, expectedMessage) => {
    const { admin } = await createEditingFixture();

    const response = await admin.client.post('/admin/weeks/3/practices', {
      ...PRACTICE,
      ...changes,
    });

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(expectedMessage);
  });
});
