import { act, screen } from '@testing-library/react-native';
import { commonCopy } from '../../src/i18n/common';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const PARENT = createUser({ role: 'parent' });
const HOME_ROUTE = 'GET /parent/students';

const createServices = (): FakeServices =>
  createFakeServices({
    'GET /me': () => ({ data: PARENT }),
    'GET /notifications': () => ({ data: [] }),
    [HOME_ROUTE]: () => ({ data: [] }),
  });

const listRoutes = ({ api }: FakeServices): string[] => api.requests.map(({ route }) => route);

describe('a signed-in app', () => {
  it('shows the offline strip when the server does not answer', async () => {
    await renderApp(createFakeServices(), PARENT);

    expect(screen.getByText(commonCopy.offline)).toBeOnTheScreen();
  });

  it('hides the offline strip once the server answers again', async () => {
    const services = createFakeServices();
    await renderApp(services, PARENT);

    Object.assign(services.api.handlers, createServices().api.handlers);
    await advanceTime(15_000);

    expect(screen.queryByText(commonCopy.offline)).toBeNull();
  });

  it('sends no request while it is idle and online', async () => {
    const services = createServices();
    await renderApp(services, PARENT);
    services.api.requests.length = 0;

    await advanceTime(60_000);

    expect(listRoutes(services)).toEqual([]);
  });

  it('refetches when the socket reconnects', async () => {
    const services = createServices();
    const connectSocket = jest.spyOn(services.realtime, 'connectSocket');
    await renderApp(services, PARENT);
    services.api.requests.length = 0;

    act(() => connectSocket.mock.lastCall?.[2]('connect'));
    await advanceTime(0);

    expect(listRoutes(services)).toContain(HOME_ROUTE);
  });

  it('closes the socket in the background', async () => {
    const services = createServices();
    const closeSocket = jest.fn();
    jest.spyOn(services.realtime, 'connectSocket').mockReturnValue(closeSocket);
    const watchForeground = jest.spyOn(services.device, 'watchForeground');
    await renderApp(services, PARENT);

    act(() => watchForeground.mock.lastCall?.[0](false));

    expect(closeSocket).toHaveBeenCalledTimes(1);
  });

  it('fetches only notifications when the network reconnects in the background', async () => {
    const services = createServices();
    const watchForeground = jest.spyOn(services.device, 'watchForeground');
    const watchConnection = jest.spyOn(services.network, 'watchConnection');
    await renderApp(services, PARENT);
    act(() => watchForeground.mock.lastCall?.[0](false));
    act(() => watchConnection.mock.lastCall?.[0](false));
    services.api.requests.length = 0;

    act(() => watchConnection.mock.lastCall?.[0](true));
    await advanceTime(0);

    expect(listRoutes(services)).toEqual(['GET /notifications']);
  });

  it('refetches on resume', async () => {
    const services = createServices();
    const watchForeground = jest.spyOn(services.device, 'watchForeground');
    await renderApp(services, PARENT);
    act(() => watchForeground.mock.lastCall?.[0](false));
    services.api.requests.length = 0;

    act(() => watchForeground.mock.lastCall?.[0](true));
    await advanceTime(0);

    expect(listRoutes(services)).toContain(HOME_ROUTE);
  });

  it("applies the stored appearance to the system's views", async () => {
    const services = createServices();
    await services.storage.setItem(
      'device:appearance',
      '{"version":1,"state":{"appearance":"dark"}}',
    );

    await renderApp(services, PARENT);

    expect(services.device.setAppearance).toHaveBeenCalledWith('dark');
  });
});
