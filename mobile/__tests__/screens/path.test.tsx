import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

const DAY_1 = '2027-01-08T16:41:00Z';
const DAY_7 = '2027-01-14T16:41:00Z';

async function openPath(now: string): Promise<void> {
  jest.setSystemTime(Date.parse(now));
  await renderApp(createFakeServices(createStudentHandlers()), createUser());
}

describe('PathScreen', () => {
  it('opens a week from its title', async () => {
    await openPath(DAY_1);

    fireEvent.press(await screen.findByText('A fresh intention', { includeHiddenElements: true }));

    expect(await screen.findByRole('checkbox', { name: 'Practice 1' })).toBeOnTheScreen();
  });

  it('explains a locked week', async () => {
    await openPath(DAY_1);

    await pressControl('button', 'Week 2, locked');

    expect(screen.getByText('Week 2 is still being prepared.')).toBeOnTheScreen();
  });

  it('says that the review is open on an unfinished day 7', async () => {
    await openPath(DAY_7);

    expect(await screen.findByText('Review is open')).toBeOnTheScreen();
  });

  it.each([
    [DAY_1, 'All done for today'],
    [DAY_7, 'Your review is ready'],
  ])('summarizes a day finished at %s as "%s"', async (now, expectedSummary) => {
    await openPath(now);
    await pressControl('button', 'Continue');

    await pressControl('checkbox', /Practice/);
    await pressControl('button', 'Back');

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });
});
