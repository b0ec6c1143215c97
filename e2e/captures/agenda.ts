import { seedMaterial, seedSession } from '../../server/testing/seedSessions';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { getField, selectRadio } from '../support/formControls';
import { createBookableTrainer, pickMaterial } from '../support/sessionFlows';

const BOOKINGS = [
  { displayName: 'Hafsa', startsAt: '2027-01-07T17:00Z' },
  { displayName: 'Amina', startsAt: '2027-01-08T16:45Z' },
  { displayName: 'Zaynab', startsAt: '2027-01-10T11:00Z' },
  { displayName: 'Safiya', startsAt: '2027-01-12T17:00Z' },
];

test('agenda and session detail', async ({ page, server, openApp }) => {
  const { dependencies } = server;
  const trainer = await createBookableTrainer(server);
  for (const { displayName, startsAt } of BOOKINGS) {
    seedSession(dependencies, {
      student: server.createStudent({ displayName }),
      trainer,
      startsAt,
    });
  }
  const student = server.createStudent({
    displayName: 'Khadija bint Abdurrahman al-Hasani Malik',
    timezone: 'Asia/Karachi',
  });
  const session = seedSession(dependencies, { student, trainer, startsAt: '2027-01-10T10:00Z' });
  await seedMaterial(dependencies, session, 'Words of the prayer.pdf');
  await openApp(trainer);
  await openTab(page, 'Sessions');
  await getButton(page, 'Join session').waitFor();
  await captureScreen(page, 'agenda');
  await selectRadio(page, 'Finished');
  await captureScreen(page, 'agenda-finished');
  await getButton(page, /^Hafsa/).click();
  await captureScreen(page, 'session-detail-finished');
  await pickMaterial(page, 'Program.exe', 'MZ');
  await getText(page, 'That kind of file').waitFor();
  await captureScreen(page, 'session-upload-refused');
  await page.route('**/materials', () => undefined);
  await pickMaterial(page, 'Surah al-Fatihah worksheet.pdf');
  await captureScreen(page, 'session-uploading');
  await getButton(page, 'Stop').click();
  await getButton(page, 'Back').click();
  await selectRadio(page, 'Upcoming');
  await getButton(page, /^Khadija/).click();
  await captureScreen(page, 'session-detail');
  await getButton(page, /^Remove Words/).click();
  await captureScreen(page, 'session-remove-material');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel session').click();
  await captureScreen(page, 'session-cancel');
  await trainer.client.post(`/sessions/${session.id}/cancel`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'session-missing');
});

test('agenda of a new trainer', async ({ page, context, server, openApp }) => {
  await captureLoadStates(page, 'agenda', '**/agenda', async () => {
    await openApp(server.createTrainer());
    await openTab(page, 'Sessions');
  });
  await getButton(page, 'Try again').click();
  await getText(page, 'Nothing booked yet').waitFor();
  await captureScreen(page, 'agenda-empty');
  await getButton(page, /^Add a join link/).click();
  await getField(page, 'Join link').fill('http://meet.example.com/maryam');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'join-link-sheet');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'join-link-discard');

  await getButton(page, 'Discard changes').click();
  await selectRadio(page, 'Finished');
  await context.setOffline(true);
  await captureScreen(page, 'agenda-finished-empty-offline');
});
