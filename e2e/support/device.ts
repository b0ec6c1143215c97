import type { Locator, Page } from '@playwright/test';
import type { User } from '../../server/src/features/account/schemas';

/** Stores what a sign-in leaves on the device, before the app's first launch only. */
export async function storeCredentials(
  page: Page,
  credentials: { token: string; user: User },
): Promise<void> {
  await page.addInitScript(({ token, user }) => {
    if (location.protocol === 'http:' && localStorage.getItem('device:auth') === null) {
      localStorage.setItem('keychain:token', token);
      localStorage.setItem('device:auth', JSON.stringify({ version: 1, state: { user } }));
    }
  }, credentials);
}

/** Closes and reopens the app. Unlike a reload, it also works offline. */
export async function restartApp(page: Page): Promise<void> {
  const url = page.url();
  await page.goto('about:blank');
  await page.goto(url);
}

/** The query cache is written at most once a second; call this before an offline restart. */
export async function waitForCachedQueries(page: Page, ...queryNames: string[]): Promise<void> {
  await page.waitForFunction(names => {
    const cacheKey = Object.keys(localStorage).find(key => key.endsWith(':cache:queries')) ?? '';
    return names.every(name => localStorage.getItem(cacheKey)?.includes(`"queryKey":["${name}"`));
  }, queryNames);
}

/** Returns a live list of the effects that the browser stand-ins log, such as "haptic success". */
export function recordDeviceEffects(page: Page): string[] {
  const effects: string[] = [];
  page.on('console', message => {
    const effect = /^\[device\] (.*)/s.exec(message.text())?.[1];
    if (effect) {
      effects.push(effect);
    }
  });
  return effects;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens behind the current one stay in the DOM, so hidden matches are excluded. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
