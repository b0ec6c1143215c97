import { seedToolHistory } from '../../server/dev/demo/toolHistory';
import { setPublishedWeeks } from '../../server/testing/seedStudent';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { finishDay, openWeek, writeReview } from '../support/studentFlows';

test('path, week and progress', async ({ page, context, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 2, dayIndex: 4, finishedDayCount: 3 });
  seedToolHistory(server.dependencies, student, 2);
  await openApp(student);
  await openWeek(page, 3);
  await page.getByRole('checkbox').first().check();
  await captureScreen(page, 'week');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'path');
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress');
  await openTab(page, 'Path');
  await context.setOffline(true);
  await openWeek(page, 4);
  await captureScreen(page, 'path-offline');
  await openWeek(page, 3);
  await finishDay(page, 4);
  await captureScreen(page, 'week-day-finished');
});

test('path and progress before data arrives', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await captureLoadStates(page, 'path', '**/path', () => openApp(student));
  await captureLoadStates(page, 'progress', '**/path', async () => {
    await page.reload();
    await openTab(page, 'Progress');
  });
});

test('waiting for the next week', async ({ page, server, openApp }) => {
  setPublishedWeeks(server.dependencies, 10);
  await openApp(
    server.createStudent({
      closedWeekCount: 10,
      displayName: 'Fatimah az-Zahra bint Abdur-Rahman Osman',
    }),
  );
  await getText(page, 'Next week coming soon').waitFor();
  await captureScreen(page, 'path-coming-soon');
  await openWeek(page, 10);
  await captureScreen(page, 'week-closed');
  await getButton(page, 'Read your review').click();
  await captureScreen(page, 'review-past');
});

test('review and celebration', async ({ page, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 5, dayIndex: 6, finishedDayCount: 7 });
  seedToolHistory(server.dependencies, student, 2);
  await openApp(student);
  await openWeek(page, 6);
  await writeReview(page);
  await captureScreen(page, 'review-early-dialog');
  await getButton(page, 'Not yet').click();
  await captureScreen(page, 'review');
  await getButton(page, 'Send review').click();
  await getButton(page, 'Close the week').click();
  await getText(page, 'Week 6 is done').waitFor();
  await captureScreen(page, 'celebration-stage');
});

test('completed programme', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 24 }));
  await getText(page, 'All 24 weeks are done').waitFor();
  await captureScreen(page, 'path-completed');
  await getButton(page, /All 24 weeks are done/).click();
  await captureScreen(page, 'celebration-programme');
  await getButton(page, 'Back to my path').click();
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-completed');
});
