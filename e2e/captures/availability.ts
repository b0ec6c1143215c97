import { seedSession } from '../../server/testing/seedSessions';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { selectCheckboxes, selectRadio } from '../support/formControls';
import { createBookableTrainer } from '../support/sessionFlows';

test('availability', async ({ page, server, openApp }) => {
  const trainer = await createBookableTrainer(server);
  const student = server.createStudent({ displayName: 'Khadija bint Abdurrahman al-Hasani Malik' });
  seedSession(server.dependencies, { student, trainer, startsAt: '2027-01-12T17:00Z' });
  await openApp(trainer);
  await openTab(page, 'Availability');
  await getText(page, '7 hours a week').waitFor();
  await captureScreen(page, 'availability');
  await getButton(page, 'Add weekly times').click();
  await selectCheckboxes(page, 'Monday', 'Wednesday', '4 pm', '5 pm');
  await captureScreen(page, 'availability-weekly-sheet');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard changes').click();
  await selectRadio(page, 'By date');
  await getButton(page, 'Show next week').click();
  await captureScreen(page, 'availability-dates');
  await getButton(page, 'Clear day, Tuesday 12 January').click();
  await captureScreen(page, 'availability-clear-day');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Add an extra time').click();
  await selectRadio(page, 'Tue 12 January');
  await selectRadio(page, '5 pm');
  await getButton(page, 'Add time').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'availability-extra-sheet');
});

test('availability of a new trainer in another time zone', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await captureLoadStates(page, 'availability', '**/availability', async () => {
    await openApp(server.createTrainer({ timezone: 'America/New_York' }));
    await openTab(page, 'Availability');
  });
  await getButton(page, 'Try again').click();
  await getText(page, 'Offer your first times').waitFor();
  await captureScreen(page, 'availability-empty');
  await getButton(page, 'Switch').click();
  await captureScreen(page, 'availability-timezone');

  await getButton(page, 'Cancel').click();
  await context.setOffline(true);
  await page.getByRole('switch').click();
  await captureScreen(page, 'availability-offline');
});
