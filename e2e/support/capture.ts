import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { listControlViolations } from './controlAudit';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../screenshots');

/** The default size is last, so that the test continues in it. */
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Covers the layout passes that follow a change of size; no event marks their end. */
const LAYOUT_DELAY_MS = 300;

/**
 * Writes `<name>.<width>.<scheme>.png` for both phone sizes, in dark and in light, and checks the
 * role, label and size of each control at the default size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}.${width}.${colorScheme}.png`),
      });
    }
  }
  expect.soft(await listControlViolations(page), `Controls of ${name}`).toEqual([]);
}

/**
 * Captures `<name>-loading` while requests that match `urlPattern` are held, and `<name>-error`
 * after they fail. `openScreen` must lead to a screen that has no cached data.
 */
export async function captureLoadStates(
  page: Page,
  name: string,
  urlPattern: string | RegExp,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(urlPattern, async route => {
    await failure;
    await route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Simulated failure' },
    });
  });
  await openScreen();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await page.getByRole('button', { name: 'Try again' }).first().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(urlPattern);
}
