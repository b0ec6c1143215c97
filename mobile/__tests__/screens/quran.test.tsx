import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import {
  createContent,
  createPractice,
  createStudentHandlers,
  createUser,
} from '../support/fixtures';
import { createSurah } from '../support/libraryFixtures';
import { pressControl, renderApp } from '../support/renderApp';

async function openSurah(ayahCount: number): Promise<void> {
  const practices = [createPractice({ id: 1, dayIndex: 1, type: 'quran', refId: '1' })];
  const weeks = [{ number: 1, title: 'Week', introduction: '', surahIds: [1], practices }];
  const ayahs = Array.from({ length: ayahCount }, (_, index) => ({
    number: index + 1,
    arabic: 'بسم الله',
    translation: `Translation ${index + 1}`,
  }));
  const services = createFakeServices({
    ...createStudentHandlers(createContent({ weeks })),
    'GET /surahs/1': () => ({ data: { ...createSurah(1), ayahCount, ayahs } }),
  });
  await renderApp(services, createUser());
  await pressControl('button', 'Continue');
  await pressControl('button', /Practice 1/);
  await screen.findByRole('button', { name: 'I have read this' });
}

async function goToAyah(text: string): Promise<void> {
  await pressControl('button', 'Go to ayah');
  fireEvent.changeText(screen.getByLabelText('Ayah number'), text);
  await pressControl('button', 'Show ayah');
}

describe('AyahNumberSheet', () => {
  it.each(['19', ' 019 ', '١٩', '۱۹', '১৯', '１９'])('opens ayah 19 for "%s"', async text => {
    await openSurah(19);

    await goToAyah(text);

    expect(screen.getByText('Translation 19')).toBeOnTheScreen();
  });

  it.each(['', '0', '20', '1.5'])('states the valid range for "%s"', async text => {
    await openSurah(19);

    await goToAyah(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 19.');
  });

  it('opens from the translation of another ayah', async () => {
    await openSurah(19);
    await goToAyah('19');

    await goToAyah('4');

    expect(screen.getByText('Translation 4')).toBeOnTheScreen();
  });

  it('is not offered for a surah of 10 ayahs', async () => {
    await openSurah(10);

    expect(screen.queryByRole('button', { name: 'Go to ayah' })).toBeNull();
  });
});
