import { seedToolHistory } from '../../server/dev/demo/toolHistory';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { openTool } from '../support/studentFlows';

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
  await captureScreen(page, 'tasbih-done');
  await getButton(page, 'Your adhkar').click();
  await captureScreen(page, 'tasbih-list');
  await getButton(page, /completing the hundred/).click();
  await captureScreen(page, 'tasbih-long-text');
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

test('calendar', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await openTool(page, 'Calendar');
  await captureScreen(page, 'calendar');
  await getButton(page, 'Next month').click({ clickCount: 2 });
  await captureScreen(page, 'calendar-ramadan');
});
