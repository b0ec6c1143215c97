import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Dhikr } from '../../src/api/generated';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import {
  createContent,
  createPractice,
  createStudentHandlers,
  createUser,
} from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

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

/** Day 2 has a tasbih practice; today is day 1. */
function createServices(): FakeServices {
  const practices = [
    createPractice({ id: 1 }),
    createPractice({ id: 2, dayIndex: 2, type: 'tasbih', refId: 'subhanallah', targetCount: 2 }),
  ];
  const weeks = [{ number: 1, title: 'Week title', introduction: '', surahIds: [1], practices }];
  return createFakeServices(createStudentHandlers(createContent({ adhkar, weeks })));
}

async function openTasbihScreen(services = createServices()): Promise<FakeServices> {
  await renderApp(services, createUser());
  await pressControl('tab', 'Practise');
  await pressControl('button', /^Tasbih,/);
  return services;
}

/** All taps arrive before the next render. */
async function tapCounter(tapCount: number): Promise<void> {
  const counter = screen.getByRole('button', { name: /^Count / });
  act(() => {
    for (let index = 0; index < tapCount; index += 1) {
      fireEvent.press(counter);
    }
  });
  await advanceTime(0);
}

async function saveTarget(text: string): Promise<void> {
  await pressControl('button', 'Target 2');
  fireEvent.changeText(screen.getByLabelText('Or your own number'), text);
  await pressControl('button', 'Save');
}

describe('TasbihScreen', () => {
  it.each([
    [1, 0],
    [3, 1],
    [4, 2],
  ])(
    'after %i taps with target 2 has played %i success haptics',
    async (tapCount, expectedCount) => {
      const { haptics } = await openTasbihScreen();

      await tapCounter(tapCount);

      expect(haptics.playSuccess).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    [1, 'of 2'],
    [2, 'Done'],
    [3, 'Round 2'],
    [4, '2 rounds'],
  ])('after %i taps with target 2 shows %j', async (tapCount, expectedCaption) => {
    await openTasbihScreen();

    await tapCounter(tapCount);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it('keeps a burst of 33 unsynced taps after a restart', async () => {
    const services = await openTasbihScreen();
    delete services.api.handlers['POST /sync'];
    await saveTarget('100');
    await tapCounter(33);

    screen.unmount();
    await openTasbihScreen(services);

    expect(screen.getByRole('button', { name: 'Count SubhanAllah, 33 of 100' })).toBeOnTheScreen();
  });

  it('offers a dhikr that is done as the next one in a second round', async () => {
    await openTasbihScreen();
    await tapCounter(2);
    await pressControl('button', /^Next: Alhamdulillah/);

    await tapCounter(3);

    expect(screen.getByRole('button', { name: /^Next: SubhanAllah/ })).toBeOnTheScreen();
  });

  it('undoes one tap', async () => {
    await openTasbihScreen();
    await tapCounter(2);

    await pressControl('button', 'Undo last tap');

    expect(screen.getByRole('button', { name: 'Count SubhanAllah, 1 of 2' })).toBeOnTheScreen();
  });

  it('completes a practice whose count was reached before it was opened', async () => {
    await openTasbihScreen();
    await tapCounter(2);
    await pressControl('button', 'Back');
    await pressControl('tab', 'Path');
    await pressControl('button', 'Continue');
    await pressControl('tab', /^Day 2/);
    await pressControl('button', /^Practice 2/);

    await pressControl('button', 'Tick it off');
    await pressControl('button', 'Back');

    expect(screen.getByRole('checkbox', { name: 'Practice 2' })).toBeChecked();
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
