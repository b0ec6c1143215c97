import { screen } from '@testing-library/react-native';
import type { PracticeAction } from '../../src/api/generated';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { startSignedInRuntime } from '../support/signedInRuntime';

const listSentActions = ({ api }: FakeServices): PracticeAction[] =>
  api.requests
    .filter(({ route }) => route === 'POST /sync')
    .flatMap(({ body }) => (body as { actions: PracticeAction[] }).actions);

describe('a launch with a wrongly shaped entry', () => {
  it.each([
    ['state:snapshot', '{"snapshot":{"prayerLogs":3},"acknowledgedSequence":9}'],
    ['state:inbox.v1', '[null,{"id":"a","status":"pending"}]'],
    ['state:notifications', '{"version":1,"state":{"isPracticeEnabled":true,"practiceTime":null}}'],
    ['retained:actions:1', 'null'],
    ['retained:actions:1', '{"entries":[null,{"sequence":100,"action":{"type":"unknown"}}]}'],
    ['retained:uploadQueue', '{"version":1,"state":{"localRecordings":{}}}'],
  ])('sends the queue without a crash when %s is %s', async (keySuffix, text) => {
    const services = createFakeServices(createStudentHandlers());
    const { account } = await startSignedInRuntime(services);
    account.syncEngine.enqueueAction({ type: 'sunnah_tap' });
    await account.closeAccount();
    await services.storage.setItem(`account:user-1:${keySuffix}`, text);

    await renderApp(services);

    expect(listSentActions(services)[0]).toMatchObject({ type: 'sunnah_tap' });
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('shows the sign-in screen when the stored user has no id', async () => {
    const services = createFakeServices();
    await startSignedInRuntime(services);
    await services.storage.setItem('device:auth', '{"version":1,"state":{"user":{}}}');

    await renderApp(services);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});

describe('an unmounted app', () => {
  it('stops retrying its requests', async () => {
    const services = createFakeServices();
    await renderApp(services, createUser());
    screen.unmount();
    services.api.requests.length = 0;

    await advanceTime(60_000);

    expect(services.api.requests).toEqual([]);
  });
});
