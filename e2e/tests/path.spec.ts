import { setPublishedWeeks } from '../../server/testing/seedStudent';
import { postSync } from '../../server/testing/syncClient';
import { getButton, getText, openTab, restartApp, waitForCachedQueries } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  finishDay,
  openWeek,
  sendReviewFromOtherDeviceFirst,
  writeReview,
} from '../support/studentFlows';

test('acceptance 2: a review on day 7 closes week 1 and opens week 2', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(server.createStudent({ dayIndex: 7 }));
  await openWeek(page, 1);

  await writeReview(page);
  await getButton(page, 'Open week 2').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Week 1, closed/)).toBeVisible();
  await expect(getButton(page, /^Week 2, open/)).toBeVisible();
});

test('acceptance 3: the Path shows "Next week coming soon" while week 4 is unpublished', async ({
  page,
  server,
  openApp,
}) => {
  setPublishedWeeks(server.dependencies, 3);

  await openApp(server.createStudent({ closedWeekCount: 3 }));

  await expect(getText(page, 'Next week coming soon')).toBeVisible();
});

test('closes a week early with days that were finished offline', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await openApp(server.createStudent({ finishedDayCount: 5 }));
  await openWeek(page, 1);
  await context.setOffline(true);
  await finishDay(page, 6);
  await finishDay(page, 7);
  await context.setOffline(false);

  await writeReview(page);
  await getButton(page, 'Close the week').click();

  await expect(getText(page, 'Week 1 is done')).toBeVisible();
});

test('syncs an offline tick that was queued before a restart', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const student = server.createStudent();
  await openApp(student);
  await openWeek(page, 1);
  await waitForCachedQueries(page, 'path', 'content');
  await context.setOffline(true);
  await page.getByRole('checkbox').first().check();

  await restartApp(page);
  await openWeek(page, 1);
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await context.setOffline(false);

  await expect
    .poll(async () => (await postSync(student)).snapshot.completedPracticeIds)
    .toEqual([1]);
});

test('keeps the review draft across a restart', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ dayIndex: 7, finishedDayCount: 7 }));
  await getButton(page, 'Review').click();
  await page.getByLabel('Your answer').fill('Half a thought');

  await restartApp(page);
  await getButton(page, 'Review').click();

  await expect(page.getByLabel('Your answer')).toHaveValue('Half a thought');
});

test('sends a review again after a failure offline', async ({ page, context, server, openApp }) => {
  await openApp(server.createStudent({ dayIndex: 7 }));
  await openWeek(page, 1);
  await context.setOffline(true);
  await writeReview(page);
  await getText(page, 'This needs a connection').waitFor();

  await context.setOffline(false);
  await getButton(page, 'Send review').click();

  await expect(getText(page, 'Week 1 is done')).toBeVisible();
});

test('opens the review that another device has already sent', async ({ page, server, openApp }) => {
  const student = server.createStudent({ dayIndex: 7 });
  await openApp(student);
  await openWeek(page, 1);
  await sendReviewFromOtherDeviceFirst(page, student, 'This was written on another phone.');

  await writeReview(page);
  await getButton(page, 'Read your review').click();

  await expect(getText(page, 'This was written on another phone.')).toHaveCount(3);
});

test('omits the day count from the celebration when it is 0', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ dayIndex: 7 }));
  await openWeek(page, 1);

  await writeReview(page);
  await getText(page, 'Week 1 is done').waitFor();

  await expect(getText(page, '0/7')).toHaveCount(0);
});

test('shows the finished days in Progress', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ dayIndex: 4, finishedDayCount: 3 }));

  await openTab(page, 'Progress');

  await expect(page.getByLabel('3/7 days this week')).toBeVisible();
});

test('opens the Path at the current week', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 14 }));

  await expect(getButton(page, /^Week 15, open/)).toBeInViewport();
});

test('shows the review of a closed week', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 1 }));

  await openWeek(page, 1);
  await getButton(page, 'Read your review').click();

  await expect(getText(page, 'I read the surah every evening')).toBeVisible();
});

test('shows the completion screen after week 24', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 23, dayIndex: 7 }));
  await openWeek(page, 24);

  await writeReview(page);

  await expect(getText(page, 'Your palm bears fruit')).toBeVisible();
});
