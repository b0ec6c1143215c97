import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function openSunnahScreen(): Promise<void> {
  await renderApp(createFakeServices(createStudentHandlers()), createUser());
  await pressControl('tab', 'Practise');
  await pressControl('button', /^Sunnah,/);
}

describe('SunnahScreen', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-01-08T23:59Z')));

  it('moves the count to yesterday in the chart at midnight', async () => {
    await openSunnahScreen();
    await pressControl('button', /^Add a sunnah/);

    await advanceTime(60_000);

    expect(screen.getByLabelText('Yesterday, 1 sunnah')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a sunnah, 0 today' })).toBeOnTheScreen();
  });

  it('undoes an unsynced tap', async () => {
    await openSunnahScreen();
    await pressControl('button', /^Add a sunnah/);
    await pressControl('button', /^Add a sunnah/);

    await pressControl('button', 'Undo last tap');

    expect(screen.getByRole('button', { name: 'Add a sunnah, 1 today' })).toBeOnTheScreen();
  });

  it('does not undo a tap from the previous date', async () => {
    await openSunnahScreen();
    await pressControl('button', /^Add a sunnah/);
    await advanceTime(60_000);

    await pressControl('button', 'Undo last tap');

    expect(screen.getByText(/^Nothing to undo yet/)).toBeOnTheScreen();
  });
});
