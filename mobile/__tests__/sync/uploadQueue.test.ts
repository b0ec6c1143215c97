import type { Account } from '../../src/account/account';
import { getUploadQueue, type UploadQueue } from '../../src/sync/uploadQueue';
import { uploadQueueStore } from '../../src/sync/uploadQueueStore';
import type { FakeHandlers, FakeResponse } from '../support/fakeApi';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { startSignedInRuntime } from '../support/signedInRuntime';

const UPLOAD_ROUTE = 'POST /recordings';
const DELETION_ROUTE = 'DELETE /recordings/a';

const acceptRequest = (): FakeResponse => ({ status: 201 });
const holdRequest = (): Promise<FakeResponse> => new Promise(() => undefined);
const createErrorHandler = (status: number, code: string) => (): FakeResponse => ({
  status,
  data: { code },
});

interface QueueFixture {
  services: FakeServices;
  account: Account;
  queue: UploadQueue;
}

/** Signs in on `services`, which keeps its storage between calls, and resumes the queue. */
async function openQueue(services: FakeServices, user = createUser()): Promise<QueueFixture> {
  const { account } = await startSignedInRuntime(services, user);
  const queue = getUploadQueue(account, services.recordingFiles);
  queue.resumeQueue();
  await jest.advanceTimersByTimeAsync(0);
  return { services, account, queue };
}

async function saveRecording(
  { services, account, queue }: QueueFixture,
  id: string,
): Promise<void> {
  await services.recordingFiles.storeFile(account.userId, id, 'file:///output.m4a');
  queue.addDraft({ id, surahId: 1, durationSec: 30, createdAt: '2027-01-08T16:41:00.000Z' });
  queue.saveDraft(id);
  await jest.advanceTimersByTimeAsync(0);
}

/** The queue has one saved recording, with the id "a". */
async function createQueueFixture(handlers: FakeHandlers = {}): Promise<QueueFixture> {
  const fixture = await openQueue(createFakeServices(handlers));
  await saveRecording(fixture, 'a');
  return fixture;
}

const listUploadStates = (account: Account): string[] =>
  uploadQueueStore
    .getStore(account)
    .getState()
    .localRecordings.map(recording => recording.uploadState);

const countRequests = (services: FakeServices, route: string): number =>
  services.api.requests.filter(request => request.route === route).length;

describe('the upload queue', () => {
  it.each([
    ['uploaded', 'a success', { [UPLOAD_ROUTE]: acceptRequest }],
    ['uploading', 'a pending request', { [UPLOAD_ROUTE]: holdRequest }],
    ['local', 'a network error', {}],
    ['failed', 'a server error', { [UPLOAD_ROUTE]: createErrorHandler(500, 'internal_error') }],
  ])('sets the state %s for %s', async (expectedState, _description, handlers) => {
    const { account } = await createQueueFixture(handlers);

    expect(listUploadStates(account)).toEqual([expectedState]);
  });

  it('retries after 2, 4 and 8 seconds', async () => {
    const { services } = await createQueueFixture();

    await jest.advanceTimersByTimeAsync(14_000);

    expect(countRequests(services, UPLOAD_ROUTE)).toBe(4);
  });

  it('sends no second request when it is resumed during an upload', async () => {
    const { services, queue } = await createQueueFixture({ [UPLOAD_ROUTE]: holdRequest });

    queue.resumeQueue();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests(services, UPLOAD_ROUTE)).toBe(1);
  });

  it('repeats an upload that a restart interrupted', async () => {
    const { services } = await createQueueFixture({ [UPLOAD_ROUTE]: holdRequest });
    services.api.handlers[UPLOAD_ROUTE] = acceptRequest;

    const { account } = await openQueue(services);

    expect(listUploadStates(account)).toEqual(['uploaded']);
  });

  it('stops retrying when the account is closed', async () => {
    const { services, account } = await createQueueFixture();

    await account.closeAccount();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests(services, UPLOAD_ROUTE)).toBe(1);
  });

  it("does not upload another account's recording", async () => {
    const { services, account } = await createQueueFixture();
    await account.closeAccount();

    await openQueue(services, createUser({ id: 'user-2' }));

    expect(countRequests(services, UPLOAD_ROUTE)).toBe(1);
  });

  it('skips a rejected recording and uploads the next', async () => {
    const fixture = await createQueueFixture({
      [UPLOAD_ROUTE]: createErrorHandler(415, 'unsupported_media_type'),
    });
    fixture.services.api.handlers[UPLOAD_ROUTE] = acceptRequest;

    await saveRecording(fixture, 'b');

    expect(listUploadStates(fixture.account)).toEqual(['failed', 'uploaded']);
  });

  it('retries a recording that exceeded the quota after a deletion', async () => {
    const { services, account, queue } = await createQueueFixture({
      [UPLOAD_ROUTE]: createErrorHandler(413, 'recording_quota_exceeded'),
      'DELETE /recordings/b': acceptRequest,
    });
    services.api.handlers[UPLOAD_ROUTE] = acceptRequest;

    queue.deleteRecording('b');
    await jest.advanceTimersByTimeAsync(0);

    expect(listUploadStates(account)).toEqual(['uploaded']);
  });

  it('sends a deletion while the upload is in progress', async () => {
    const { services, queue } = await createQueueFixture({
      [UPLOAD_ROUTE]: holdRequest,
      [DELETION_ROUTE]: createErrorHandler(404, 'not_found'),
    });

    queue.deleteRecording('a');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests(services, DELETION_ROUTE)).toBe(1);
  });

  it('sends only the deletion after a restart when a recording was deleted offline', async () => {
    const { services, account, queue } = await createQueueFixture();
    queue.deleteRecording('a');
    await jest.advanceTimersByTimeAsync(0);
    await account.closeAccount();
    services.api.requests.length = 0;

    await openQueue(services);

    expect(services.api.requests.map(({ route }) => route)).toEqual([DELETION_ROUTE]);
  });

  it('deletes the file when the server reports the recording as deleted', async () => {
    const { services } = await createQueueFixture({
      [UPLOAD_ROUTE]: createErrorHandler(410, 'recording_deleted'),
    });

    expect(await services.recordingFiles.findFileUri('user-1', 'a')).toBeNull();
  });

  it("does not repeat an upload after a reverse proxy's 413 page", async () => {
    const { services } = await createQueueFixture({
      [UPLOAD_ROUTE]: () => ({ status: 413, data: '<h1>Request Entity Too Large</h1>' }),
    });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests(services, UPLOAD_ROUTE)).toBe(1);
  });
});
