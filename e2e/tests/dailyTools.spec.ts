import { seedActions } from '../../server/testing/seedStudent';
import { postSync } from '../../server/testing/syncClient';
import { getButton, getText } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openTool, openWeek } from '../support/studentFlows';

test('acceptance 10: 33 taps mark a dhikr done, and the count is 0 on the next day', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(server.createStudent());
  await openTool(page, 'Tasbih');

  await getButton(page, /^Count SubhanAllah/).click({ clickCount: 33 });
  await expect(getButton(page, 'Count SubhanAllah, 33 of 33, done')).toBeVisible();
  await page.clock.fastForward('08:00:00');

  await expect(getButton(page, 'Count SubhanAllah, 0 of 33')).toBeVisible();
});

test('ticks a prayer practice through its dhikr alternative', async ({ page, server, openApp }) => {
  await openApp(server.createStudent({ closedWeekCount: 2, dayIndex: 4 }));
  await openWeek(page, 3);

  await getButton(page, 'Or make dhikr instead').click();
  await getButton(page, /^Count SubhanAllah/).click({ clickCount: 33 });
  await getButton(page, 'Back').click();

  await expect(page.getByRole('checkbox', { name: 'Log two prayers' })).toBeChecked();
});

test('undoes a sunnah tap that is already synced', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  seedActions(server.dependencies, student, [{ type: 'sunnah_tap' }]);
  await openApp(student);
  await openTool(page, 'Sunnah');

  await getButton(page, 'Undo last tap').click();

  await expect.poll(async () => (await postSync(student)).snapshot.sunnahTaps).toEqual([]);
});

test('acceptance 11: the offset +1 moves the Hijri date and the key days', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(server.createStudent());
  await openTool(page, 'Calendar');
  await expect(page.getByLabel('Today, 8 January, 30 Rajab')).toBeVisible();
  await expect(getText(page, 'Sat 23 January')).toBeVisible();

  await page.getByRole('radio', { name: '+1 day' }).click();

  await expect(page.getByLabel('Today, 8 January, 1 Sha‘ban')).toBeVisible();
  await expect(getText(page, 'Fri 22 January')).toBeVisible();
});
