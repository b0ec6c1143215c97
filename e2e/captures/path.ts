import { MAX_CONTENT_LENGTHS, MAX_REVIEW_ANSWER_LENGTH } from '@faseela/domain';
import { seedToolHistory } from '../../server/dev/demo/toolHistory';
import { practiceItems, weeks } from '../../server/src/db/schema';
import { setPublishedWeeks } from '../../server/testing/seedStudent';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import { test } from '../support/fixtures';
import {
  finishDay,
  openWeek,
  sendReviewFromOtherDeviceFirst,
  writeReview,
} from '../support/studentFlows';

const LONGEST_NAME = 'Fatimah az-Zahra bint Abdur-Rahman Osman';

function createText(length: number): string {
  return ''.padEnd(length, 'Steadfastness and thankfulness ');
}

test('path, week and progress', async ({ page, context, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 2, dayIndex: 4, finishedDayCount: 3 });
  seedToolHistory(server.dependencies, student, 2);
  await openApp(student);
  await openWeek(page, 3);
  await page.getByRole('checkbox').first().check();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'path');
  await openWeek(page, 3);
  await captureScreen(page, 'week');
  await page.getByRole('tab', { name: 'Day 2' }).click();
  await captureScreen(page, 'week-earlier-day');
  await getButton(page, 'Back').click();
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

for (const [stageName, closedWeekCount] of Object.entries({ shoots: 7, branches: 16, fruit: 20 })) {
  test(`path in the stage ${stageName}`, async ({ page, server, openApp }) => {
    await openApp(server.createStudent({ closedWeekCount }));
    await getButton(page, 'Continue').waitFor();
    await captureScreen(page, `path-${stageName}`);
  });
}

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
      displayName: LONGEST_NAME,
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

test('a new student', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent());
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'path-start');
  await context.setOffline(true);
  await openTab(page, 'Practise');
  await captureScreen(page, 'practise-start-offline');
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress-start-offline');
});

test('review of an unfinished week', async ({ page, context, server, openApp }) => {
  await openApp(
    server.createStudent({ dayIndex: 7, finishedDayCount: 5, displayName: LONGEST_NAME }),
  );
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'week-review-open');
  await getButton(page, 'Write review').click();
  await page.getByLabel('Your answer').fill('Fajr');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'review-too-short');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await writeReview(page);
  await captureScreen(page, 'review-offline');
  await context.setOffline(false);
  await getButton(page, 'Send review').click();
  await getText(page, 'Week 1 is done').waitFor();
  await captureScreen(page, 'celebration-week');
});

test('the longest text', async ({ page, server, openApp }) => {
  const { database } = server.dependencies;
  const { weekTitle, title, sentence } = MAX_CONTENT_LENGTHS;
  database
    .update(weeks)
    .set({ title: createText(weekTitle), introduction: createText(sentence) })
    .run();
  database
    .update(practiceItems)
    .set({ label: createText(title), detail: createText(sentence) })
    .run();
  const student = server.createStudent({ dayIndex: 7, displayName: LONGEST_NAME });
  await openApp(student);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'path-long');
  await openWeek(page, 1);
  await captureScreen(page, 'week-long');
  await sendReviewFromOtherDeviceFirst(page, student, createText(MAX_REVIEW_ANSWER_LENGTH));
  await writeReview(page);
  await getButton(page, 'Read your review').waitFor();
  await captureScreen(page, 'review-already-sent');
  await getButton(page, 'Read your review').click();
  await captureScreen(page, 'review-past-long');
});

test('a past review before it arrives', async ({ page, server, openApp }) => {
  await captureLoadStates(page, 'review-past', '**/reviews', async () => {
    await openApp(server.createStudent({ closedWeekCount: 1 }));
    await openWeek(page, 1);
    await getButton(page, 'Read your review').click();
  });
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
