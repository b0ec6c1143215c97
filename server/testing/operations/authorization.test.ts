import { afterAll, describe, expect, it } from 'vitest';
import { ACTOR_NAMES } from './fixture';
import { OPERATION_IDS } from './openApiOperations';
import { buildOperationRequest, createValidInput } from './operationRequest';
import { startOperationServer } from './operationServer';
import { REQUEST_TABLE } from './requestTable';

/**
 * The columns follow ACTOR_NAMES: anonymous, student, otherStudent, linkedParent, unlinkedParent,
 * trainer, formerTrainer, admin. Every id in a request belongs to `student` or to `trainer`. A
 * request without an id acts on the caller's own account.
 */
const EXPECTED_STATUSES: Record<string, number[]> = {
  getHealth: [200, 200, 200, 200, 200, 200, 200, 200],
  requestSignInCode: [204, 204, 204, 204, 204, 204, 204, 204],
  verifySignInCode: [200, 200, 200, 200, 200, 200, 200, 200],
  revokeToken: [401, 204, 204, 204, 204, 204, 204, 204],
  getUser: [401, 200, 200, 200, 200, 200, 200, 200],
  updateProfile: [401, 200, 200, 409, 409, 409, 409, 409],
  updateAccountSettings: [401, 200, 200, 200, 200, 200, 200, 200],
  deleteAccount: [401, 204, 204, 204, 204, 204, 204, 409],
  sendSafeguardingMessage: [401, 204, 204, 403, 403, 403, 403, 403],
  listNotifications: [401, 200, 200, 200, 200, 200, 200, 200],
  acknowledgeNotifications: [401, 204, 204, 204, 204, 204, 204, 204],

  getContent: [401, 200, 200, 200, 200, 200, 200, 200],
  getSurah: [401, 200, 200, 200, 200, 200, 200, 200],
  submitCheckIn: [401, 200, 200, 403, 403, 403, 403, 403],
  getPath: [401, 200, 200, 403, 403, 403, 403, 403],
  listReviews: [401, 200, 200, 403, 403, 403, 403, 403],
  submitReview: [401, 200, 409, 403, 403, 403, 403, 403],
  syncActions: [401, 200, 200, 403, 403, 403, 403, 403],

  uploadRecording: [401, 201, 201, 403, 403, 403, 403, 403],
  listRecordings: [401, 200, 200, 403, 403, 403, 403, 403],
  streamRecording: [401, 200, 404, 404, 404, 404, 404, 404],
  deleteRecording: [401, 204, 404, 403, 403, 403, 403, 403],
  shareRecording: [401, 200, 404, 403, 403, 403, 403, 403],
  unshareRecording: [401, 200, 404, 403, 403, 403, 403, 403],
  listSharedRecordings: [401, 403, 403, 403, 403, 200, 404, 404],
  streamSharedRecording: [401, 403, 403, 403, 403, 200, 404, 404],

  listSessions: [401, 200, 200, 403, 403, 403, 403, 403],
  getBookingOptions: [401, 200, 200, 403, 403, 403, 403, 403],
  bookSession: [401, 201, 201, 403, 403, 403, 403, 403],
  bookSessions: [401, 201, 201, 403, 403, 403, 403, 403],
  rescheduleSession: [401, 200, 404, 403, 403, 403, 403, 403],
  getAgenda: [401, 403, 403, 403, 403, 200, 200, 200],
  setDefaultJoinUrl: [401, 403, 403, 403, 403, 200, 200, 200],
  setSessionJoinUrl: [401, 403, 403, 403, 403, 200, 404, 404],
  cancelSession: [401, 403, 403, 403, 403, 200, 404, 404],
  uploadMaterial: [401, 403, 403, 403, 403, 201, 404, 404],
  downloadMaterial: [401, 200, 404, 404, 404, 200, 404, 404],
  deleteMaterial: [401, 403, 403, 403, 403, 204, 404, 404],

  getAvailability: [401, 403, 403, 403, 403, 200, 200, 200],
  setAcceptingStudents: [401, 403, 403, 403, 403, 200, 200, 200],
  addWeeklyTimes: [401, 403, 403, 403, 403, 200, 200, 200],
  removeWeeklyTime: [401, 403, 403, 403, 403, 200, 200, 200],
  addExtraSlot: [401, 403, 403, 403, 403, 200, 200, 200],
  removeSlot: [401, 403, 403, 403, 403, 200, 404, 404],
  removeFreeSlots: [401, 403, 403, 403, 403, 200, 200, 200],

  listInviteCodes: [401, 200, 200, 403, 403, 403, 403, 403],
  createInviteCode: [401, 201, 201, 403, 403, 403, 403, 403],
  revokeInviteCode: [401, 204, 404, 403, 403, 403, 403, 403],
  listParentLinks: [401, 200, 200, 403, 403, 403, 403, 403],
  deleteParentLink: [401, 204, 404, 403, 403, 403, 403, 403],
  getParentView: [401, 200, 200, 403, 403, 403, 403, 403],
  listLinkedStudents: [401, 403, 403, 200, 200, 403, 403, 403],
  linkStudent: [401, 403, 403, 409, 201, 403, 403, 403],
  sendReminder: [401, 403, 403, 201, 404, 403, 403, 403],

  listStudents: [401, 403, 403, 403, 403, 200, 200, 200],
  getStudentDetail: [401, 403, 403, 403, 403, 200, 404, 404],
  saveTrainerNote: [401, 403, 403, 403, 403, 200, 404, 404],
  markReviewRead: [401, 403, 403, 403, 403, 200, 404, 404],

  listTrainers: [401, 403, 403, 403, 403, 403, 403, 200],
  approveTrainer: [401, 403, 403, 403, 403, 403, 403, 200],
  getTrainer: [401, 403, 403, 403, 403, 403, 403, 200],
  setAdminRole: [401, 403, 403, 403, 403, 403, 403, 200],
  removeTrainerAccess: [401, 403, 403, 403, 403, 403, 403, 204],
  listRoster: [401, 403, 403, 403, 403, 403, 403, 200],
  assignStudent: [401, 403, 403, 403, 403, 403, 403, 204],

  listWeekSummaries: [401, 403, 403, 403, 403, 403, 403, 200],
  getEditableWeek: [401, 403, 403, 403, 403, 403, 403, 200],
  saveWeekOverview: [401, 403, 403, 403, 403, 403, 403, 200],
  saveWeekHadith: [401, 403, 403, 403, 403, 403, 403, 200],
  saveSeerahChapter: [401, 403, 403, 403, 403, 403, 403, 200],
  createPractice: [401, 403, 403, 403, 403, 403, 403, 200],
  updatePractice: [401, 403, 403, 403, 403, 403, 403, 200],
  deletePractice: [401, 403, 403, 403, 403, 403, 403, 200],
  publishWeek: [401, 403, 403, 403, 403, 403, 403, 200],
  unpublishWeek: [401, 403, 403, 403, 403, 403, 403, 200],
};

const server = await startOperationServer();
afterAll(server.stopServer);

function labelStatuses(statuses: number[] = []): Record<string, number | undefined> {
  return Object.fromEntries(ACTOR_NAMES.map((actor, index) => [actor, statuses[index]]));
}

describe('authorization', () => {
  it.each(Object.entries({ REQUEST_TABLE, EXPECTED_STATUSES }))(
    '%s lists exactly the operations of openapi.json',
    (_tableName, table) => {
      expect(Object.keys(table).sort()).toEqual(OPERATION_IDS.toSorted());
    },
  );

  it.each(OPERATION_IDS)('%s gives each actor the expected status', async operationId => {
    const statuses: number[] = [];

    for (const actor of ACTOR_NAMES) {
      statuses.push((await server.sendOperation(operationId, actor)).status);
    }

    expect(labelStatuses(statuses)).toEqual(labelStatuses(EXPECTED_STATUSES[operationId]));
  });

  it.each(['downloadMaterial', 'deleteMaterial', 'uploadMaterial', 'setSessionJoinUrl'])(
    '%s gives the former trainer 404 for a session that she held herself',
    async operationId => {
      const { fixture } = server;
      const request = buildOperationRequest(fixture, operationId, {
        ...createValidInput(fixture, operationId),
        actor: 'formerTrainer',
        params: {
          sessionId: fixture.params.pastSessionId,
          materialId: fixture.params.pastMaterialId,
        },
      });

      expect((await server.sendRequest(request)).status).toBe(404);
    },
  );
});
