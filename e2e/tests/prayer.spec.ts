import { postSync } from '../../server/testing/syncClient';
import { getButton, getText, restartApp } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  denyLocation,
  grantLondonLocation,
  openPrayerLog,
  openQibla,
  selectCity,
} from '../support/prayerFlows';
import { openSettingsItem } from '../support/settingsFlows';
import { openTool, signInByEmail } from '../support/studentFlows';

test('acceptance 12: with location denied, the city picker appears and gives a bearing', async ({
  page,
  server,
  openApp,
}) => {
  await denyLocation(page);
  await openApp(server.createStudent());

  await openQibla(page);
  await selectCity(page, 'london', 'London United Kingdom');

  await expect(getText(page, /^119°$/)).toBeVisible();
  await expect(getText(page, '4,794 km')).toBeVisible();
});

test('logs the current prayer with two taps from launch', async ({ page, server, openApp }) => {
  const student = server.createStudent();
  await openApp(student);

  await getButton(page, 'Asr Log it').click();
  await getButton(page, 'On time').click();

  await expect
    .poll(async () => (await postSync(student)).snapshot.prayerLogs)
    .toEqual([{ date: '2027-01-08', prayer: 'asr', status: 'on_time', intention: '' }]);
});

test('syncs a status and an intention that were set offline for an earlier day', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const student = server.createStudent();
  await openApp(student);
  await openPrayerLog(page);
  await context.setOffline(true);

  await getButton(page, 'Previous day').click();
  await getButton(page, 'Fajr').click();
  await page.getByLabel('Intention for Fajr').fill(' To say thank you ');
  await page.getByRole('radio', { name: 'Late' }).click();
  await context.setOffline(false);

  await expect
    .poll(async () => (await postSync(student)).snapshot.prayerLogs)
    .toEqual([
      { date: '2027-01-07', prayer: 'fajr', status: 'late', intention: 'To say thank you' },
    ]);
});

test('keeps the location and "Not praying today" after a restart', async ({
  page,
  server,
  openApp,
}) => {
  await grantLondonLocation(page);
  await openApp(server.createStudent());
  await openPrayerLog(page);
  await getButton(page, 'London, change location').waitFor();
  await page.getByRole('switch', { name: 'Not praying today' }).check();

  await restartApp(page);
  await getButton(page, /^Isha at/).click();

  await expect(page.getByRole('switch', { name: 'Not praying today' })).toBeChecked();
});

test('keeps the Asr school but not the city after a sign-out', async ({
  page,
  server,
  openApp,
}) => {
  async function openSettingsAndSelectLondon(): Promise<void> {
    await openTool(page, 'Prayer');
    await getButton(page, 'Prayer time settings').click();
    await getButton(page, 'Choose a city').click();
    await selectCity(page, 'london', 'London United Kingdom');
  }
  const student = server.createStudent();
  await openApp(student);
  await openSettingsAndSelectLondon();
  await page.getByRole('radio', { name: 'Hanafi (later)' }).click();
  await restartApp(page);

  await openSettingsItem(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await signInByEmail(page, server, student.email);
  await openSettingsAndSelectLondon();

  await expect(page.getByRole('radio', { name: 'Hanafi (later)' })).toBeChecked();
});
