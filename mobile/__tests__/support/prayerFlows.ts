import type { Services } from '../../src/services/types';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createContent, createPractice, createStudentHandlers, createUser } from './fixtures';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Day 1 is 2027-01-08. Days 1 and 2 each have a practice, with that id, of one prayer. */
export async function openPrayerScreen(overrides: Partial<Services> = {}): Promise<FakeServices> {
  const practices = [1, 2].map(id =>
    createPractice({ id, dayIndex: id, type: 'prayer', label: 'Log one prayer', targetCount: 1 }),
  );
  const content = createContent({
    weeks: [{ number: 1, title: 'A fresh intention', introduction: '', surahIds: [1], practices }],
  });
  const services = { ...createFakeServices(createStudentHandlers(content)), ...overrides };
  await renderApp(services, createUser());
  await pressControl('button', /Log it/);
  await pressControl('button', 'Open my prayer log');
  await advanceTime(0);
  return services;
}
