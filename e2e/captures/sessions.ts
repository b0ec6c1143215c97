import { seedMaterial, seedSession } from '../../server/testing/seedSessions';
import { captureLoadStates, captureScreen } from '../support/capture';
import { getButton, getText, openTab } from '../support/device';
import { test } from '../support/fixtures';
import { selectRadio } from '../support/formControls';
import { createBookableTrainer } from '../support/sessionFlows';

test('sessions and the slot picker', async ({ page, context, server, openApp }) => {
  const { dependencies } = server;
  const trainer = await createBookableTrainer(server);
  const student = server.createStudent();
  const session = seedSession(dependencies, { student, trainer, startsAt: '2027-01-08T16:45Z' });
  seedSession(dependencies, { student, trainer, startsAt: '2027-01-10T11:00Z' });
  await seedMaterial(dependencies, session, 'Words of the prayer.pdf', '%PDF-1.4'.padEnd(430_000));
  await openApp(student);
  await openTab(page, 'Sessions');
  await getButton(page, 'Same times').waitFor();
  await captureScreen(page, 'sessions');
  await getButton(page, /^Change time/).click();
  await selectRadio(page, 'Sunday 10 January, 10:00 am');
  await captureScreen(page, 'slot-picker-change');
  await getButton(page, 'Back').click();
  await getButton(page, 'Pick others').click();
  await selectRadio(page, 'Thursday 14 January, 5:00 pm');
  await captureScreen(page, 'slot-picker');
  seedSession(dependencies, {
    student: server.createStudent(),
    trainer,
    startsAt: '2027-01-14T17:00Z',
  });
  await getButton(page, 'Book this time').click();
  await getText(page, 'Every time is taken').waitFor();
  await captureScreen(page, 'slot-picker-taken');

  await context.setOffline(true);
  await selectRadio(page, 'Tuesday 12 January, 6:00 pm');
  await getButton(page, 'Book this time').click();
  await captureScreen(page, 'slot-picker-offline');
});

test('unbooked, cancelled and finished sessions', async ({ page, context, server, openApp }) => {
  const { dependencies } = server;
  const trainer = await createBookableTrainer(server, {
    displayName: 'Ustadha Maryam bint Abdurrahman al-Hasan',
  });
  const student = server.createStudent();
  await openApp(student);
  await openTab(page, 'Sessions');
  await getButton(page, 'Pick a time, This week').waitFor();
  await captureScreen(page, 'sessions-empty');
  const finishedSession = seedSession(dependencies, {
    student,
    trainer,
    startsAt: '2027-01-05T17:00Z',
  });
  await seedMaterial(dependencies, finishedSession, 'ورقة "1".pdf');
  await seedMaterial(dependencies, finishedSession, `${'The words of the prayer '.repeat(10)}.pdf`);
  seedSession(dependencies, { student, trainer, startsAt: '2027-01-10T10:00Z' });
  const { id } = seedSession(dependencies, { student, trainer, startsAt: '2027-01-14T17:00Z' });
  await trainer.client.post(`/sessions/${id}/cancel`);
  await getText(page, 'Finished').waitFor();
  await captureScreen(page, 'sessions-finished');
  await context.setOffline(true);
  await getButton(page, 'Book further ahead').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sessions-cancelled-offline');
});

test('sessions without a trainer', async ({ page, server, openApp }) => {
  await openApp(server.createStudent());
  await openTab(page, 'Sessions');
  await getButton(page, 'Go to my path').waitFor();
  await captureScreen(page, 'sessions-waiting');
});

test('sessions before data arrives', async ({ page, server, openApp }) => {
  await createBookableTrainer(server);
  await captureLoadStates(page, 'sessions', '**/sessions', async () => {
    await openApp(server.createStudent());
    await openTab(page, 'Sessions');
  });
  await captureLoadStates(page, 'slot-picker', '**/sessions/slots', async () => {
    await page.reload();
    await openTab(page, 'Sessions');
    await getButton(page, 'Book further ahead').click();
  });
});
