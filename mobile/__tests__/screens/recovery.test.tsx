import { screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

const FAILURE = new Error('Simulated failure');

async function renderFailedLaunch(): Promise<FakeServices> {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(FAILURE);
  await renderApp(services);
  return services;
}

async function renderCrashedApp(): Promise<FakeServices> {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  jest.spyOn(services.realtime, 'connectSocket').mockImplementationOnce(() => {
    throw FAILURE;
  });
  await renderApp(services, createUser({ role: null, displayName: '', hasCheckedIn: false }));
  return services;
}

describe('a failed launch', () => {
  it('replaces the splash screen with the recovery screen', async () => {
    const { device } = await renderFailedLaunch();

    expect(screen.getByRole('heading', { name: 'Faseela couldn’t open' })).toBeOnTheScreen();
    expect(device.hideSplashScreen).toHaveBeenCalled();
  });

  it('is reported', async () => {
    const { crashReporter } = await renderFailedLaunch();

    expect(crashReporter.reportError).toHaveBeenCalledWith(FAILURE);
  });

  it('can be retried', async () => {
    await renderFailedLaunch();

    await pressControl('button', 'Try again');

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});

describe('an error in a component', () => {
  it('is reported with the user id', async () => {
    const { crashReporter } = await renderCrashedApp();

    expect(crashReporter.setUserId).toHaveBeenLastCalledWith('user-1');
    expect(crashReporter.reportError).toHaveBeenCalledWith(FAILURE);
  });

  it('keeps the account signed in after a retry', async () => {
    await renderCrashedApp();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('offers a sign-out that returns to the sign-in screen', async () => {
    await renderCrashedApp();

    await pressControl('button', 'Sign out');

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});
