import { screen } from '@testing-library/react-native';
import type { Recording } from '../../src/api/generated';
import type { FakeHandlers } from '../support/fakeApi';
import { createSurah } from '../support/libraryFixtures';
import { createNotificationServices, PARENT, TRAINER } from '../support/notificationFixtures';
import { pressControl, renderApp } from '../support/renderApp';

const RECORDING: Recording = {
  id: 'recording-1',
  surahId: 112,
  durationSec: 20,
  createdAt: '2027-01-08T16:00:00Z',
  isShared: true,
};

async function openReadAlongSheet(surahHandler: FakeHandlers[string]): Promise<void> {
  const services = createNotificationServices([]);
  services.api.handlers['GET /students/student-1/recordings'] = () => ({
    data: { recordings: [RECORDING], nextCursor: null },
  });
  services.api.handlers['GET /surahs/112'] = surahHandler;
  services.notifications.emitPress({ screen: 'StudentDetail', params: { studentId: 'student-1' } });
  await renderApp(services, { ...TRAINER, translationLanguage: 'ur' });
  await pressControl('button', /^Read along with/);
}

describe('hijriOffset', () => {
  it.each([TRAINER, PARENT])('shifts the date on the home screen of a $role', async user => {
    await renderApp(createNotificationServices([]), { ...user, hijriOffset: -1 });

    expect(screen.getByText('Friday, 29 Rajab 1448')).toBeOnTheScreen();
  });
});

describe('SurahTextSheet', () => {
  it('shows the surah of a shared recording in the trainer’s translation', async () => {
    await openReadAlongSheet(() => ({ data: createSurah(112, 'ur') }));

    expect(screen.getByText('Translation in ur')).toBeOnTheScreen();
  });

  it('reports a failed download', async () => {
    await openReadAlongSheet(() => ({ status: 500 }));

    expect(screen.getByText('We couldn’t load the words of this surah.')).toBeOnTheScreen();
  });
});

describe('FamilyDuaCard', () => {
  it('shows ayah 14:40', async () => {
    const services = createNotificationServices([]);
    const ayahs = [39, 40].map(number => ({ number, arabic: 'رب', translation: `Ayah ${number}` }));
    services.api.handlers['GET /surahs/14'] = () => ({ data: { ...createSurah(14), ayahs } });

    await renderApp(services, PARENT);

    expect(await screen.findByText('Ayah 40')).toBeOnTheScreen();
  });

  it('is absent when the download fails', async () => {
    const services = createNotificationServices([]);
    services.api.handlers['GET /surahs/14'] = () => ({ status: 500 });

    await renderApp(services, PARENT);

    expect(screen.queryByRole('heading', { name: 'A dua for your children' })).toBeNull();
  });
});
