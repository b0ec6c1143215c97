import { seedToolHistory } from '../../server/dev/demo/toolHistory';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText } from '../support/device';
import { test } from '../support/fixtures';
import {
  denyLocation,
  grantLondonLocation,
  openPrayerLog,
  openQibla,
  selectCity,
  setMagneticHeading,
} from '../support/prayerFlows';

const MAX_LENGTH_INTENTION =
  'To slow down and mean every word, to say thank you for my family and my friends, and to ask Allah for help with my chemistry exam on Monday.';

test('prayer with a location', async ({ page, server, openApp }) => {
  const student = server.createStudent({ closedWeekCount: 2, dayIndex: 4 });
  seedToolHistory(server.dependencies, student, 2);
  await grantLondonLocation(page);
  await openApp(student);
  await openPrayerLog(page);
  await page.getByLabel('Intention for Maghrib').fill('To say thank you for today');
  await page.getByLabel('Intention for Maghrib').blur();
  await captureScreen(page, 'prayer');
  await page.getByLabel('Intention for Maghrib').fill(MAX_LENGTH_INTENTION);
  await getButton(page, /^Fajr/).click();
  await page.getByLabel('Intention for Fajr').fill(`${MAX_LENGTH_INTENTION} Ameen`);
  await captureScreen(page, 'prayer-long-intention');
  await getButton(page, /^Isha/).click();
  await getButton(page, /^Qibla/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'prayer-summary');
  await getButton(page, /^Timetable/).click();
  await captureScreen(page, 'prayer-timetable');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Maghrib now Log it').click();
  await captureScreen(page, 'prayer-shortcut');
  await getButton(page, 'Open my prayer log').click();
  await page.getByRole('switch', { name: 'Not praying today' }).check();
  await captureScreen(page, 'prayer-paused-grid');
  await getButton(page, 'Back').click();
  await getButton(page, /^Isha at/).click();
  await captureScreen(page, 'prayer-paused');
});

test('prayer without a location, and its settings', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await getButton(page, 'Asr Log it').click();
  await captureScreen(page, 'prayer-shortcut-no-location');
  await getButton(page, 'Open my prayer log').click();
  await captureScreen(page, 'prayer-no-location');
  await getButton(page, 'Prayer time settings').click();
  await captureScreen(page, 'prayer-settings-no-location');
  await getButton(page, 'Choose a city').click();
  await selectCity(page, 'catamarca', 'San Fernando del Valle de Catamarca Argentina');
  await getButton(page, 'Fajr one minute later').click();
  await captureScreen(page, 'prayer-settings');
  await getButton(page, /^Calculation method/).click();
  await captureScreen(page, 'prayer-methods');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'prayer-other-timezone');
});

test('prayer on the oldest editable date, offline', async ({ page, context, server, openApp }) => {
  await grantLondonLocation(page);
  await openApp(server.createStudent());
  await openPrayerLog(page);
  await context.setOffline(true);
  await getButton(page, 'Previous day').click({ clickCount: 6 });
  await getButton(page, /^Maghrib/).click();
  await page.getByRole('radio', { name: 'On time' }).click();
  await captureScreen(page, 'prayer-offline');
});

test('prayer before the first sync', async ({ page, server, openApp }) => {
  await captureLoadStates(page, 'prayer', '**/sync', async () => {
    await openApp(server.createStudent());
    await openPrayerLog(page);
    await getButton(page, 'Asr').click();
  });
});

test('qibla', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await openQibla(page);
  await captureScreen(page, 'qibla-not-asked');
  await denyLocation(page);
  await getButton(page, 'Use my location').click();
  await getText(page, 'Choose your city').waitFor();
  await captureScreen(page, 'qibla-denied');
  await page.getByLabel('Search for a city').fill('Narnia');
  await captureScreen(page, 'qibla-no-city');
  await selectCity(page, 'london', 'London United Kingdom');
  await captureScreen(page, 'qibla-no-compass');
  await setMagneticHeading(page, 94);
  await captureScreen(page, 'qibla');
  await setMagneticHeading(page, 118);
  await captureScreen(page, 'qibla-aligned');
  await setMagneticHeading(page, 220, { isCalibrated: false });
  await captureScreen(page, 'qibla-calibration');
  await getButton(page, 'Change location').click();
  await selectCity(page, 'Mecca', 'Makkah Saudi Arabia');
  await captureScreen(page, 'qibla-makkah');
});
