import type { Page } from '@playwright/test';
import type { TrainerSeed } from '../../server/testing/seedAccounts';
import type { TestAccount, TestServer } from '../../server/testing/testServer';
import { getButton } from './device';

const JOIN_URL = 'https://meet.example.com/maryam';

const WEEKLY_TIMES = [
  { weekday: 2, startTime: '17:00' },
  { weekday: 2, startTime: '18:00' },
  { weekday: 2, startTime: '19:00' },
  { weekday: 4, startTime: '17:00' },
  { weekday: 5, startTime: '16:45' },
  { weekday: 7, startTime: '10:00' },
  { weekday: 7, startTime: '11:00' },
];

/** Creates a trainer with weekly times and a default join link. */
export async function createBookableTrainer(
  server: TestServer,
  seed?: TrainerSeed,
): Promise<TestAccount> {
  const trainer = server.createTrainer(seed);
  await trainer.client.post('/availability/weekly-times', { weeklyTimes: WEEKLY_TIMES });
  await trainer.client.put('/agenda/default-join-url', { joinUrl: JOIN_URL });
  return trainer;
}

export async function pickMaterial(
  page: Page,
  name: string,
  content = '%PDF-1.4\n',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a material').click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
}
