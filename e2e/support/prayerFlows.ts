import type { Page } from '@playwright/test';
import { getButton } from './device';

export async function grantLondonLocation(page: Page): Promise<void> {
  await page.context().setGeolocation({ latitude: 51.5074, longitude: -0.1278 });
  await page.context().grantPermissions(['geolocation']);
}

/** Chromium denies every permission that is missing from a grant. */
export async function denyLocation(page: Page): Promise<void> {
  await page.context().grantPermissions([]);
}

/** Starts on the Path, while the current prayer is unlogged. */
export async function openPrayerLog(page: Page): Promise<void> {
  await getButton(page, /Log it$/).click();
  await getButton(page, 'Open my prayer log').click();
}

export async function openQibla(page: Page): Promise<void> {
  await openPrayerLog(page);
  await getButton(page, /^Qibla/).click();
}

export async function selectCity(page: Page, query: string, resultName: string): Promise<void> {
  await page.getByLabel('Search for a city').fill(query);
  await getButton(page, resultName).click();
}

export async function setMagneticHeading(
  page: Page,
  heading: number,
  { isCalibrated = true } = {},
): Promise<void> {
  await page.getByRole('img', { name: /^Compass/ }).waitFor();
  await page.evaluate(
    eventInit =>
      window.dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', eventInit)),
    { alpha: 360 - heading, absolute: isCalibrated },
  );
}
