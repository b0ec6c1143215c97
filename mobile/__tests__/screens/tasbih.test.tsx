import { fireEvent, screen } from '@testing-library/react-native';
import type { Dhikr } from '../../src/api/generated';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createContent, createStudentHandlers, createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

const adhkar = ['SubhanAllah', 'Alhamdulillah'].map((title, position): Dhikr => ({
  id: title.toLowerCase(),
  position,
  title,
  transliteration: title,
  arabic: '',
  meaning: '',
  occasion: '',
  defaultTarget: 2,
  source: { collection: 'bukhari', number: '843' },
}));

async function openTasbihScreen(): Promise<FakeServices> {
  const services = createFakeServices(createStudentHandlers(createContent({ adhkar })));
  await renderApp(services, createUser());
  await pressControl('tab', 'Practise');
  await pressControl('button', /^Tasbih,/);
  return services;
}

async function saveTarget(text: string): Promise<void> {
  await pressControl('button', 'Target 2');
  fireEvent.changeText(screen.getByLabelText('Or your own number'), text);
  await pressControl('button', 'Save');
}

describe('TasbihScreen', () => {
  it('plays the success haptic only at the target', async () => {
    const { haptics } = await openTasbihScreen();

    for (let index = 0; index < 3; index += 1) {
      await pressControl('button', /^Count SubhanAllah/);
    }

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('keeps a separate count for each dhikr', async () => {
    await openTasbihScreen();
    await pressControl('button', /^Count SubhanAllah/);

    await pressControl('button', /Alhamdulillah/);

    expect(screen.getByRole('button', { name: 'Count Alhamdulillah, 0 of 2' })).toBeOnTheScreen();
  });

  it.each([
    [' ٥٠ ', 50],
    ['1,000', 1000],
  ])('saves the target %j as %i', async (text, expectedTarget) => {
    await openTasbihScreen();

    await saveTarget(text);

    expect(screen.getByRole('button', { name: `Target ${expectedTarget}` })).toBeOnTheScreen();
  });

  it.each(['', '0', '2.5', '10000'])('rejects the target %j', async text => {
    await openTasbihScreen();

    await saveTarget(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 9999.');
  });
});
