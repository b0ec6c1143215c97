import { describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { connectSocket } from '../../../testing/socketClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import type { Notification } from './schemas';
import { sendNotification } from './service';

function notifyUser({ dependencies }: TestServer, user: TestAccount, weekNumber = 2): void {
  sendNotification(dependencies, {
    userId: user.id,
    content: { type: 'week_published', weekNumber },
  });
}

async function fetchNotificationIds(user: TestAccount): Promise<string[]> {
  return (await user.client.get<Notification[]>('/notifications')).body.map(({ id }) => id);
}

function acknowledgeIds(user: TestAccount, notificationIds: unknown): Promise<ApiResponse> {
  return user.client.post('/notifications/acknowledgements', { notificationIds });
}

describe('notification delivery', () => {
  it('emits reminder to every connected device of the user', async () => {
    const server = await createTestContext();
    const student = server.createStudent();
    const firstDevice = await connectSocket(server.baseUrl, student.token);
    const secondDevice = await connectSocket(server.baseUrl, server.signIn(student).token);

    notifyUser(server, student);

    await expect.poll(() => firstDevice.receivedEvents).toMatchObject([{ eventName: 'reminder' }]);
    await expect.poll(() => secondDevice.receivedEvents).toMatchObject([{ eventName: 'reminder' }]);
  });

  it('does not emit the notification of another user', async () => {
    const server = await createTestContext();
    const student = server.createStudent();
    const { receivedEvents } = await connectSocket(server.baseUrl, student.token);

    notifyUser(server, server.createStudent(), 2);
    notifyUser(server, student, 3);

    await expect
      .poll(() => receivedEvents)
      .toMatchObject([{ payload: { content: { weekNumber: 3 } } }]);
  });

  it('lists a notification again until it is acknowledged', async () => {
    const server = await createTestContext();
    const student = server.createStudent();
    notifyUser(server, student);

    await fetchNotificationIds(student);

    expect(await fetchNotificationIds(student)).toHaveLength(1);
  });

  it('lists the next page after the first 50 are acknowledged', async () => {
    const server = await createTestContext();
    const student = server.createStudent();
    for (let index = 0; index < 52; index += 1) {
      notifyUser(server, student);
    }

    await acknowledgeIds(student, await fetchNotificationIds(student));

    expect(await fetchNotificationIds(student)).toHaveLength(2);
  });

  it('ignores an acknowledgement by another user', async () => {
    const server = await createTestContext();
    const student = server.createStudent();
    notifyUser(server, student);

    await acknowledgeIds(server.createStudent(), await fetchNotificationIds(student));

    expect(await fetchNotificationIds(student)).toHaveLength(1);
  });

  it('names the field of a malformed id', async () => {
    const server = await createTestContext();

    const response = await acknowledgeIds(server.createStudent(), ['1']);

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/^notificationIds\.0: /);
  });
});
