import { randomUUID } from 'node:crypto';
import { adhkar, duas } from '../src/db/schema';
import { uploadRecording } from './recordingUpload';
import { seedMaterial, seedSession, type SeededSession } from './seedSessions';
import { seedActions } from './seedStudent';
import { createTestContext } from './testContext';
import type { TestAccount, TestServer } from './testServer';

interface PopulatedProgramme {
  server: TestServer;
  accounts: Record<'student' | 'parent' | 'trainer', TestAccount>;
  session: SeededSession;
}

function seedToolHistory({ dependencies }: TestServer, student: TestAccount): void {
  const dhikrId = dependencies.database.select().from(adhkar).get()?.id ?? '';
  const duaId = dependencies.database.select().from(duas).get()?.id ?? '';
  seedActions(dependencies, student, [
    { type: 'prayer_status', prayerDate: '2027-01-04', prayer: 'fajr', status: 'on_time' },
    { type: 'dhikr_tap', dhikrId },
    { type: 'dhikr_target', dhikrId, target: 10 },
    { type: 'sunnah_tap' },
    { type: 'dua_practice', duaId },
    { type: 'hadith_practice', weekNumber: 1 },
    { type: 'seerah_read', weekNumber: 1 },
  ]);
}

/** A student, her parent and her trainer who have used every feature, with one file of each kind. */
export async function createPopulatedProgramme(): Promise<PopulatedProgramme> {
  const server = await createTestContext();
  const { dependencies, anonymousClient } = server;
  // These names occur nowhere in the content, so a search for one finds only the account's rows.
  const trainer = server.createTrainer({ displayName: 'Trainer Marker' });
  const student = server.createStudent({ displayName: 'Student Marker', closedWeekCount: 1 });
  const parent = server.createParent({ displayName: 'Parent Marker' });

  seedToolHistory(server, student);
  await uploadRecording(student);
  await student.client.delete(`/recordings/${randomUUID()}`);

  const session = seedSession(dependencies, { trainer, student, startsAt: '2027-01-06T17:00:00Z' });
  await seedMaterial(dependencies, session, `${trainer.displayName} to ${student.displayName}.pdf`);
  await trainer.client.post('/availability/weekly-times', {
    weeklyTimes: [{ weekday: 7, startTime: '17:00' }],
  });
  await trainer.client.put(`/students/${student.id}/note`, {
    status: 'steady',
    note: 'Settling in',
  });

  const { body: invite } = await student.client.post<{ code: string }>('/invite-codes');
  await parent.client.post('/parent/students', { code: invite.code });
  await parent.client.post(`/parent/students/${student.id}/reminders`, { presetId: 1 });

  for (const { email } of [student, parent, trainer]) {
    await anonymousClient.post('/auth/verify', { email, code: '000000' });
    await anonymousClient.post('/auth/code', { email });
  }
  return { server, accounts: { student, parent, trainer }, session };
}
