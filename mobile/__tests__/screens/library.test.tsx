import type { PracticeType } from '@faseela/domain';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import {
  createContent,
  createPractice,
  createStudentHandlers,
  createUser,
} from '../support/fixtures';
import { createChapter, createDua, createHadith, createSurah } from '../support/libraryFixtures';
import { pressControl, renderApp } from '../support/renderApp';

/** Days 1 and 2 have the same practice. This opens the tool from day 1. */
async function openPractice(type: PracticeType, refId: string): Promise<void> {
  const practices = [1, 2].map(id => createPractice({ id, dayIndex: id, type, refId }));
  const content = createContent({
    weeks: [{ number: 1, title: 'Week', introduction: '', surahIds: [1], practices }],
    duas: [createDua({ id: 'knowledge' })],
    hadith: [1, 2].map(createHadith),
    seerahChapters: [1, 2].map(createChapter),
  });
  const services = createFakeServices({
    ...createStudentHandlers(content),
    'GET /surahs/1': () => ({ data: createSurah(1) }),
  });
  await renderApp(services, createUser());
  await pressControl('button', 'Continue');
  await pressControl('button', /Practice 1/);
}

describe('CompletionButton', () => {
  it.each([
    ['quran', '1', 'I have read this'],
    ['dua', 'knowledge', 'Practised today'],
    ['hadith', '1', 'Practised'],
    ['seerah', '1', 'Mark read'],
  ] as const)(
    'ticks a later %s practice whose item was finished today',
    async (type, refId, label) => {
      await openPractice(type, refId);
      await pressControl('button', label);
      await pressControl('button', 'Back');
      await pressControl('tab', 'Day 2');

      await pressControl('button', /Practice 2/);
      await pressControl('button', label);
      await pressControl('button', 'Back');

      expect(screen.getByRole('checkbox', { name: 'Practice 2' })).toBeChecked();
    },
  );

  it('becomes a confirmation once nothing is left to tick', async () => {
    await openPractice('hadith', '1');

    await pressControl('button', 'Practised');

    expect(screen.getByText('You practised this today')).toBeOnTheScreen();
  });
});

describe('weekly items', () => {
  it.each([
    ['hadith', 'This hadith is still ahead'],
    ['seerah', 'This chapter is still ahead'],
  ] as const)('locks the %s of a week after the current one', async (type, expectedTitle) => {
    await openPractice(type, '2');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('HadithScreen', () => {
  it('leaves a later published week out of the archive', async () => {
    await openPractice('hadith', '1');

    await pressControl('radio', 'Past weeks');

    expect(screen.getByRole('heading', { name: 'No past weeks yet' })).toBeOnTheScreen();
  });
});

describe('DuaScreen', () => {
  it('hides the transliteration while a word is masked', async () => {
    await openPractice('dua', 'knowledge');

    await pressControl('button', 'Hide the words to memorise');
    await pressControl('button', 'Reveal word 1');

    expect(screen.queryByText('Rabbi zidni ‘ilma')).toBeNull();
  });

  it('masks a revealed word again when the self-test restarts', async () => {
    await openPractice('dua', 'knowledge');
    await pressControl('button', 'Hide the words to memorise');
    await pressControl('button', 'Reveal word 1');

    await pressControl('button', 'Show the words');
    await pressControl('button', 'Hide the words to memorise');

    expect(screen.getByRole('button', { name: 'Reveal word 1' })).toBeOnTheScreen();
  });
});
