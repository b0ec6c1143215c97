import { test as base, expect, type Page } from '@playwright/test';
import { createDevApp } from '../../server/dev/devApp';
import { serializeUser } from '../../server/src/features/account/service';
import {
  startTestServer,
  type TestAccount,
  type TestServer,
} from '../../server/testing/testServer';
import { startAppServer } from './appServer';
import { storeCredentials } from './device';

/** A Friday. The server's clock stands here, and each device's clock runs on from the server's. */
const START_TIME = '2027-01-08T16:41:00Z';

interface TestFixtures {
  /** A real server with its own database, and all 24 weeks published. */
  server: TestServer;
  /** Launches the app in `devicePage`, by default the test's page. */
  openApp: (account?: TestAccount, devicePage?: Page) => Promise<void>;
  /** Launches the app on an additional device. */
  openSecondDevice: (account?: TestAccount) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const { appUrl, stopServer } = await startAppServer();
      await provide(appUrl);
      stopServer();
    },
    { scope: 'worker' },
  ],

  server: async ({}, provide) => {
    const server = await startTestServer({ now: START_TIME, createApp: createDevApp });
    await provide(server);
    await server.stopServer();
  },

  openApp: async ({ appUrl, server, page }, provide) => {
    const uncaughtErrors: Error[] = [];
    await provide(async (account, devicePage = page) => {
      devicePage.on('pageerror', error => uncaughtErrors.push(error));
      await devicePage.clock.setSystemTime(server.clock.now());
      if (account) {
        await storeCredentials(devicePage, {
          token: account.token,
          user: serializeUser(server.dependencies.database, account),
        });
      }
      await devicePage.goto(`${appUrl}/?apiPort=${new URL(server.baseUrl).port}`);
    });
    expect(uncaughtErrors).toEqual([]);
  },

  openSecondDevice: async ({ browser, openApp }, provide) => {
    const pages: Page[] = [];
    await provide(async account => {
      const page = await browser.newPage();
      pages.push(page);
      await openApp(account, page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export { expect };
