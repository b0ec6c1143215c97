import { MAX_CONTENT_LENGTHS } from '@faseela/domain';
import { seedToolHistory } from '../../server/dev/demo/toolHistory';
import { hadith, practiceItems, seerahChapters } from '../../server/src/db/schema';
import { captureScreen } from '../support/capture';
import { getButton, getText } from '../support/device';
import { test } from '../support/fixtures';
import { openTool, openWeek } from '../support/studentFlows';

const LONGEST_TITLE = 'Steadfastness and thankfulness '
  .repeat(2)
  .slice(0, MAX_CONTENT_LENGTHS.title);

test('duas', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await openTool(page, 'Duas');
  await page.getByRole('radio', { name: 'Memorized' }).click();
  await captureScreen(page, 'duas-none-memorized');
  await page.getByLabel('Search duas').fill('zebra');
  await captureScreen(page, 'duas-no-match');
  await page.getByLabel('Search duas').fill('zidni');
  await getButton(page, /Before studying/).click();
  await page.getByRole('switch', { name: 'Memorized' }).click();
  await captureScreen(page, 'dua');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Study' }).click();
  await captureScreen(page, 'duas-category');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await captureScreen(page, 'duas');
  await page.getByLabel('Search duas').fill('forgiveness');
  await getButton(page, /The best way to ask forgiveness/).click();
  await captureScreen(page, 'dua-long');
  await getButton(page, 'Back').click();
  await page.getByLabel('Search duas').fill('thanking');
  await getButton(page, /Thanking someone/).click();
  await getButton(page, 'Hide the words to memorise').click();
  await getButton(page, 'Reveal word 1').first().click();
  await getButton(page, 'Practised today').click();
  await captureScreen(page, 'dua-self-test');
});

test('hadith and seerah', async ({ page, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 3 });
  seedToolHistory(server.dependencies, student, 2);
  await openApp(student);
  await openTool(page, 'Hadith');
  await captureScreen(page, 'hadith');
  await page.getByRole('radio', { name: 'Past weeks' }).click();
  await captureScreen(page, 'hadith-archive');
  await getButton(page, /Intention/).click();
  await getButton(page, 'Practised').click();
  await captureScreen(page, 'hadith-past');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTool(page, 'Seerah');
  await captureScreen(page, 'seerah');
  await getText(page, 'Opens in week 6').scrollIntoViewIfNeeded();
  await captureScreen(page, 'seerah-locked');
  await getButton(page, 'Read chapter 4').click();
  await captureScreen(page, 'seerah-chapter');
  await getText(page, 'Think about it').scrollIntoViewIfNeeded();
  await getButton(page, 'Mark read').click();
  await captureScreen(page, 'seerah-chapter-end');
});

test('hadith and seerah with the longest titles', async ({ page, server, openApp }) => {
  const { database } = server.dependencies;
  database.update(hadith).set({ title: LONGEST_TITLE, narrator: LONGEST_TITLE }).run();
  database.update(seerahChapters).set({ title: LONGEST_TITLE, period: LONGEST_TITLE }).run();
  await openApp(server.createStudent());
  await openTool(page, 'Hadith');
  await captureScreen(page, 'hadith-long');
  await page.getByRole('radio', { name: 'Past weeks' }).click();
  await captureScreen(page, 'hadith-archive-empty');
  await getButton(page, 'Back').click();
  await openTool(page, 'Seerah');
  await captureScreen(page, 'seerah-long');
  await getButton(page, 'Read chapter 1').click();
  await captureScreen(page, 'seerah-chapter-long');
});

test('seerah scenes', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 13 }));
  await openTool(page, 'Seerah');
  await getButton(page, /The night journey/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'seerah-scenes');
  await getButton(page, /The night journey/).click();
  await captureScreen(page, 'seerah-chapter-night');
});

test('seerah offline', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 14 }));
  await openTool(page, 'Seerah');
  await context.setOffline(true);
  await getButton(page, 'Read chapter 15').click();
  await captureScreen(page, 'seerah-chapter-offline');
});

for (const [type, refId] of [
  ['dua', 'unknown'],
  ['hadith', '2'],
  ['seerah', '2'],
] as const) {
  test(`a practice whose ${type} is unavailable`, async ({ page, server, openApp }) => {
    server.dependencies.database
      .update(practiceItems)
      .set({ type, refId, label: 'Practice' })
      .run();
    await openApp(server.createStudent());
    await openWeek(page, 1);
    await getButton(page, /^Practice/)
      .first()
      .click();
    await captureScreen(page, `${type}-unavailable`);
  });
}
