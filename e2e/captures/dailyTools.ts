import { seedToolHistory } from '../../server/dev/demo/toolHistory';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { openTool, openWeek } from '../support/studentFlows';

test('practise and tasbih', async ({ page, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 2, dayIndex: 4 });
  seedToolHistory(server.dependencies, student, 2);
  await openApp(student);
  await openTab(page, 'Practise');
  await captureScreen(page, 'practise');
  await openTool(page, 'Tasbih');
  await captureScreen(page, 'tasbih');
  await getButton(page, 'Target 33').click();
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await captureScreen(page, 'tasbih-target');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'tasbih-later-round');
  await getButton(page, 'Undo last tap').click({ clickCount: 11 });
  await captureScreen(page, 'tasbih-done');
  await getButton(page, /^Next: /).click();
  await getButton(page, /^Count /).click({ clickCount: 12 });
  await getButton(page, 'Your adhkar').click();
  await captureScreen(page, 'tasbih-list');
  await getButton(page, /completing the hundred/).click();
  await captureScreen(page, 'tasbih-long-text');
});

test('tasbih practice that is already counted, offline', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await openApp(server.createStudent({ closedWeekCount: 2, dayIndex: 4 }));
  await openTool(page, 'Tasbih');
  await context.setOffline(true);
  await captureScreen(page, 'tasbih-offline');
  await getButton(page, /^Count /).click({ clickCount: 33 });
  await getButton(page, 'Back').click();
  await openTab(page, 'Path');
  await openWeek(page, 3);
  await getButton(page, 'Or make dhikr instead').click();
  await captureScreen(page, 'tasbih-already-counted');
  await getButton(page, 'Target 33').click();
  await page.getByLabel('Or your own number').fill('0');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'tasbih-target-invalid');
});

test('practise before data arrives', async ({ page, server, openApp }) => {
  await captureLoadStates(page, 'practise', '**/content', async () => {
    await openApp(server.createStudent());
    await openTab(page, 'Practise');
  });
});

test('sunnah', async ({ page, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 2 });
  seedToolHistory(server.dependencies, student, 2);
  await openApp(student);
  await openTool(page, 'Sunnah');
  await captureScreen(page, 'sunnah');
});

test('sunnah, empty and offline', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent());
  await openTool(page, 'Sunnah');
  await context.setOffline(true);
  await captureScreen(page, 'sunnah-empty');
  await page.getByText('Only you see your count').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sunnah-ideas');
});

test('calendar', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent());
  await openTool(page, 'Calendar');
  await captureScreen(page, 'calendar');
  await getButton(page, 'Next month').click({ clickCount: 2 });
  await captureScreen(page, 'calendar-ramadan');
  await getButton(page, 'The year ahead').click();
  await captureScreen(page, 'calendar-year');
  await getButton(page, /Mawlid/).click();
  await getButton(page, 'Next month').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: '+1 day' }).click();
  await captureScreen(page, 'calendar-offline');
});
