import { randomUUID } from 'node:crypto';
import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import { rateLimits } from '../../src/db/schema';
import { storeSignInCode } from '../../src/features/auth/signInCodes';
import { listUndeliveredNotifications } from '../../src/features/notifications/service';
import type { EditableWeek } from '../../src/features/programme/schemas';
import { getEditableWeek } from '../../src/features/programme/service';
import { createAudioFile } from '../recordingUpload';
import { createAction } from '../syncClient';
import {
  getSlotTime,
  PRIVATE_CHECK_IN_ANSWERS,
  PRIVATE_REVIEW_ANSWERS,
  type ActorName,
  type OperationFixture,
} from './fixture';
import { PRIVATE_TEXTS } from './privateTexts';

export interface OperationInput {
  /** An actor for whom the request succeeds. */
  actor: ActorName;
  /** Overrides the fixture's path parameters. */
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  json?: Record<string, unknown>;
  form?: Record<string, unknown>;
}

type RequestEntry = OperationInput | ((fixture: OperationFixture) => OperationInput);

const LAST_WEEK_INPUT = { actor: 'admin', params: { weekNumber: PROGRAMME_WEEK_COUNT } } as const;

const getLastWeek = ({ dependencies }: OperationFixture): EditableWeek =>
  getEditableWeek(dependencies.database, PROGRAMME_WEEK_COUNT);

function createPracticeInput(fixture: OperationFixture): OperationInput {
  const { id, ...practice } = { ...getLastWeek(fixture).practices[0] };
  const params = { ...LAST_WEEK_INPUT.params, practiceId: id };
  return { actor: 'admin', params, json: { ...practice, position: 0 } };
}

function createWeekPartInput(part?: { weekNumber: number }): OperationInput {
  const { weekNumber, ...json } = { ...part };
  return { ...LAST_WEEK_INPUT, json };
}

/**
 * One valid request per operationId, for a fixture that no other write has changed. Two depend on
 * the whole database: unpublishWeek and deletePractice get 409 once any student has opened week 24.
 */
export const REQUEST_TABLE: Record<string, RequestEntry> = {
  getHealth: { actor: 'anonymous' },
  requestSignInCode: ({ dependencies, users }) => {
    // Every request comes from the loopback address, which has an hourly limit.
    dependencies.database.delete(rateLimits).run();
    return { actor: 'anonymous', json: { email: users.student.email } };
  },
  verifySignInCode: ({ dependencies, users: { student } }) => {
    const json = { email: student.email, code: '123456' };
    storeSignInCode(dependencies, 'sign_in', json.email, json.code);
    return { actor: 'anonymous', json };
  },
  revokeToken: { actor: 'student' },
  getUser: { actor: 'student' },
  updateProfile: {
    actor: 'student',
    json: { role: 'student', displayName: 'Safiya', timezone: 'Europe/London' },
  },
  updateAccountSettings: {
    actor: 'student',
    json: { displayName: 'Safiya', timezone: 'UTC', hijriOffset: 1, translationLanguage: 'en' },
  },
  deleteAccount: { actor: 'student' },
  sendSafeguardingMessage: {
    actor: 'student',
    json: { message: PRIVATE_TEXTS.safeguardingMessage },
  },
  listNotifications: { actor: 'student' },
  acknowledgeNotifications: ({ dependencies, users }) => {
    const notifications = listUndeliveredNotifications(dependencies.database, users.student.id);
    return { actor: 'student', json: { notificationIds: notifications.map(({ id }) => id) } };
  },

  getContent: { actor: 'student' },
  getSurah: { actor: 'student', params: { surahId: 93 }, query: { language: 'en' } },
  submitCheckIn: { actor: 'student', json: { answers: PRIVATE_CHECK_IN_ANSWERS } },
  getPath: { actor: 'student' },
  listReviews: { actor: 'student' },
  submitReview: {
    actor: 'student',
    params: { weekNumber: 2 },
    json: { answers: PRIVATE_REVIEW_ANSWERS },
  },
  syncActions: ({ dependencies, users }) => {
    const action = createAction({ type: 'sunnah_tap' }, dependencies.clock.now().toISOString());
    return { actor: 'student', json: { timezone: users.student.timezone, actions: [action] } };
  },

  uploadRecording: ({ dependencies }) => {
    const file = new File([createAudioFile(), PRIVATE_TEXTS.recordingContent], 'recording.wav');
    const createdAt = dependencies.clock.now().toISOString();
    const form = { id: randomUUID(), surahId: 1, durationSec: 1, createdAt, file };
    return { actor: 'student', form };
  },
  listRecordings: { actor: 'student' },
  streamRecording: { actor: 'student' },
  deleteRecording: { actor: 'student' },
  shareRecording: { actor: 'student' },
  unshareRecording: { actor: 'student' },
  listSharedRecordings: { actor: 'trainer' },
  streamSharedRecording: ({ params }) => ({
    actor: 'trainer',
    params: { recordingId: params.sharedRecordingId },
  }),

  listSessions: { actor: 'student' },
  getBookingOptions: { actor: 'student' },
  bookSession: ({ params }) => ({ actor: 'student', json: { slotId: params.slotId } }),
  bookSessions: ({ params }) => ({ actor: 'student', json: { slotIds: [params.slotId] } }),
  rescheduleSession: ({ params }) => ({ actor: 'student', json: { slotId: params.slotId } }),
  getAgenda: { actor: 'trainer' },
  setDefaultJoinUrl: { actor: 'trainer', json: { joinUrl: 'https://example.com/new-room' } },
  setSessionJoinUrl: { actor: 'trainer', json: { joinUrl: PRIVATE_TEXTS.sessionJoinUrl } },
  cancelSession: { actor: 'trainer' },
  uploadMaterial: () => {
    const file = new File([PRIVATE_TEXTS.materialContent], 'material.txt');
    return { actor: 'trainer', form: { fileName: PRIVATE_TEXTS.materialFileName, file } };
  },
  downloadMaterial: { actor: 'student' },
  deleteMaterial: { actor: 'trainer' },

  getAvailability: { actor: 'trainer' },
  setAcceptingStudents: { actor: 'trainer', json: { acceptingStudents: false } },
  addWeeklyTimes: { actor: 'trainer', json: { weeklyTimes: [{ weekday: 3, startTime: '18:00' }] } },
  removeWeeklyTime: { actor: 'trainer' },
  addExtraSlot: ({ dependencies }) => ({
    actor: 'trainer',
    json: { startsAt: getSlotTime(dependencies, 16).toISOString() },
  }),
  removeSlot: { actor: 'trainer' },
  removeFreeSlots: ({ dependencies }) => {
    const [from, until] = [7, 21].map(dayCount =>
      getSlotTime(dependencies, dayCount).toISOString(),
    );
    return { actor: 'trainer', query: { from, until } };
  },

  listInviteCodes: { actor: 'student' },
  createInviteCode: { actor: 'student' },
  revokeInviteCode: { actor: 'student' },
  listParentLinks: { actor: 'student' },
  deleteParentLink: { actor: 'student' },
  getParentView: { actor: 'student' },
  listLinkedStudents: { actor: 'linkedParent' },
  linkStudent: ({ params }) => ({ actor: 'unlinkedParent', json: { code: params.code } }),
  sendReminder: { actor: 'linkedParent', json: { presetId: 1 } },

  listStudents: { actor: 'trainer' },
  getStudentDetail: { actor: 'trainer' },
  saveTrainerNote: {
    actor: 'trainer',
    json: { status: 'steady', note: PRIVATE_TEXTS.trainerNote },
  },
  markReviewRead: { actor: 'trainer', params: { weekNumber: 1 } },

  listTrainers: { actor: 'admin' },
  approveTrainer: () => ({ actor: 'admin', json: { email: `${randomUUID()}@example.com` } }),
  getTrainer: { actor: 'admin' },
  setAdminRole: { actor: 'admin', json: { isAdmin: true } },
  removeTrainerAccess: { actor: 'admin' },
  listRoster: ({ users }) => ({ actor: 'admin', query: { trainerId: users.trainer.id } }),
  assignStudent: ({ users }) => ({ actor: 'admin', json: { trainerId: users.formerTrainer.id } }),

  listWeekSummaries: { actor: 'admin' },
  getEditableWeek: LAST_WEEK_INPUT,
  saveWeekOverview: fixture => {
    const { title, introduction, surahIds } = getLastWeek(fixture);
    return { ...LAST_WEEK_INPUT, json: { title, introduction, surahIds } };
  },
  saveWeekHadith: fixture => createWeekPartInput(getLastWeek(fixture).hadith),
  saveSeerahChapter: fixture => createWeekPartInput(getLastWeek(fixture).seerahChapter),
  createPractice: fixture => ({
    ...LAST_WEEK_INPUT,
    json: { ...createPracticeInput(fixture).json, required: false },
  }),
  updatePractice: createPracticeInput,
  deletePractice: fixture => ({ actor: 'admin', params: createPracticeInput(fixture).params }),
  publishWeek: LAST_WEEK_INPUT,
  unpublishWeek: LAST_WEEK_INPUT,
};
