import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

async function openCalendarScreen(today: string): Promise<void> {
  jest.setSystemTime(new Date(`${today}T12:00Z`));
  await renderApp(createFakeServices(createStudentHandlers()), createUser());
  await pressControl('tab', 'Practise');
  await pressControl('button', /^Calendar,/);
}

describe('CalendarScreen', () => {
  it.each([
    ['2027-01-08', 'In 15 days'],
    ['2027-01-22', 'Tomorrow'],
    ['2027-01-23', 'Today'],
    ['2027-02-19', 'Now · day 12'],
  ])('on %s labels the nearest key day %j', async (today, expectedText) => {
    await openCalendarScreen(today);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the next key day once those of the month have ended', async () => {
    await openCalendarScreen('2027-01-24');

    expect(screen.getByText('Ramadan')).toBeOnTheScreen();
  });

  it('shows no upcoming key day under a past month', async () => {
    await openCalendarScreen('2027-01-08');

    await pressControl('button', 'Previous month');

    expect(screen.queryByText('Coming up')).toBeNull();
  });

  it('opens the month of a key day selected from the year', async () => {
    await openCalendarScreen('2027-01-08');

    await pressControl('button', 'The year ahead');
    await pressControl('button', /Eid al-Adha/);

    expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
  });

  it('returns to the current month', async () => {
    await openCalendarScreen('2027-01-31');
    await pressControl('button', 'Next month');

    await pressControl('button', 'Back to today');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });
});
