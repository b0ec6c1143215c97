import { fireEvent, screen } from '@testing-library/react-native';
import type { User } from '../../src/api/generated';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createStudentHandlers, createSyncHandler, createUser } from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { startSignedInRuntime } from '../support/signedInRuntime';

const OPTIONAL_ROWS = [
  'Notifications',
  'Invite a parent',
  'Quran translation',
  'Change role',
  'Talk to someone else',
];

async function openSettings(
  overrides: Partial<User> = {},
  services = createFakeServices(createStudentHandlers()),
): Promise<FakeServices> {
  await renderApp(services, createUser(overrides));
  await pressControl('button', 'Settings');
  return services;
}

async function openSettingsWithPendingAction(): Promise<FakeServices> {
  const services = createFakeServices(createStudentHandlers());
  delete services.api.handlers['POST /sync'];
  const { account } = await startSignedInRuntime(services);
  account.syncEngine.enqueueAction({ type: 'sunnah_tap' });
  await account.closeAccount();
  return openSettings({}, services);
}

/** Ends on the Practise tab. */
async function saveRecording(): Promise<void> {
  await pressControl('tab', 'Practise');
  await pressControl('button', /^Recitation/);
  await pressControl('button', /Al-Fatihah/);
  await pressControl('button', 'Start recording');
  await advanceTime(3000);
  await pressControl('button', 'Stop recording');
  await pressControl('button', 'Save take');
  await pressControl('button', 'Back');
  await pressControl('button', 'Back');
}

describe('SettingsScreen', () => {
  it.each<[string, Partial<User>, string[]]>([
    ['a new account', { role: null, displayName: '', canChangeRole: true }, []],
    ['a newly approved trainer', { role: 'trainer', displayName: '' }, ['Quran translation']],
    [
      'a parent without a student',
      { role: 'parent', canChangeRole: true },
      ['Notifications', 'Quran translation', 'Change role'],
    ],
    ['a linked parent', { role: 'parent' }, ['Notifications', 'Quran translation']],
    ['a trainer', { role: 'trainer' }, ['Notifications', 'Quran translation']],
    [
      'a checked-in student',
      { hasCheckedIn: true },
      ['Notifications', 'Invite a parent', 'Quran translation', 'Talk to someone else'],
    ],
  ])('shows %s only the rows that apply', async (_description, overrides, expectedRows) => {
    await openSettings({ hasCheckedIn: false, ...overrides });

    const visibleRows = OPTIONAL_ROWS.filter(title =>
      screen.queryByRole('button', { name: new RegExp(`^${title}`) }),
    );

    expect(visibleRows).toEqual(expectedRows);
  });

  it('sends no request for a blank name', async () => {
    const { api } = await openSettings();
    await pressControl('button', 'Change your name');
    fireEvent.changeText(screen.getByDisplayValue('Amina'), '  ');

    await pressControl('button', 'Save');

    expect(api.requests.map(({ route }) => route)).not.toContain('PATCH /me/settings');
  });

  it('links to Tanzil from the credits', async () => {
    const { links } = await openSettings();
    await pressControl('button', 'Credits');

    await pressControl('button', /^Tanzil/);

    expect(links.openInAppBrowser).toHaveBeenCalledWith('https://tanzil.net');
  });
});

describe('sign-out', () => {
  it('warns about an action that could not be sent', async () => {
    await openSettingsWithPendingAction();

    await pressControl('button', 'Sign out');

    expect(await screen.findByText(/^1 practice update will wait on this phone/)).toBeOnTheScreen();
  });

  it('warns about a recording that has not been uploaded', async () => {
    const services = createFakeServices(createStudentHandlers());
    await renderApp(services, createUser());
    await saveRecording();

    await pressControl('button', 'Settings');
    await pressControl('button', 'Sign out');

    expect(await screen.findByText(/^1 recording will wait on this phone/)).toBeOnTheScreen();
  });

  it('gives no warning when the flush succeeds', async () => {
    const { api } = await openSettingsWithPendingAction();
    api.handlers['POST /sync'] = createSyncHandler();

    await pressControl('button', 'Sign out');

    expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
  });

  it('clears the user id of the crash reporter', async () => {
    const { crashReporter } = await openSettingsWithPendingAction();
    await pressControl('button', 'Sign out');

    await pressControl('button', 'Sign out anyway');

    expect(crashReporter.setUserId).toHaveBeenLastCalledWith(null);
  });
});

describe('DeleteAccountScreen', () => {
  it('keeps the account on the phone when the request fails', async () => {
    const { tokenStorage } = await openSettings();
    await pressControl('button', 'Delete account');
    await pressControl('button', 'Delete my account');

    await pressControl('button', 'Delete for good');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This needs a connection/);
    expect(await tokenStorage.readToken()).toBe('token-user-1');
  });
});

describe('SafeguardingScreen', () => {
  async function writeMessage(): Promise<void> {
    await openSettings();
    await pressControl('button', /^Talk to someone else/);
    fireEvent.changeText(screen.getByLabelText('Your message'), 'I am worried.');
  }

  it('keeps the text when sending fails', async () => {
    await writeMessage();

    await pressControl('button', 'Send message');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This needs a connection/);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('I am worried.');
  });

  it('asks before discarding the text', async () => {
    await writeMessage();

    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Leave without sending?' })).toBeOnTheScreen();
  });
});

describe('PrivacyScreen', () => {
  it('opens the privacy notice while signed out', async () => {
    const services = createFakeServices();
    await renderApp(services);
    await pressControl('button', 'How we keep things private');

    await pressControl('button', 'Read the full privacy notice');

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('http://localhost/privacy');
  });

  it('starts on the role of the signed-in user', async () => {
    await openSettings({ role: 'trainer', displayName: '', hasCheckedIn: false });

    await pressControl('button', 'Who sees what');

    expect(screen.getByRole('radio', { name: 'Trainer' })).toBeChecked();
  });
});
