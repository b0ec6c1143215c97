import { screen } from '@testing-library/react-native';
import type { Path, Session } from '../../src/api/generated';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createSession } from '../support/sessionFixtures';

const MATERIAL = {
  id: 'material-1',
  fileName: 'Wudu.pdf',
  contentType: 'application/pdf',
  sizeBytes: 2048,
};

async function openStudentSessions(session: Session): Promise<FakeServices> {
  const services = createFakeServices({
    ...createStudentHandlers(),
    'GET /sessions': () => ({ data: [session] }),
  });
  await renderApp(services, createUser());
  await pressControl('tab', 'Sessions');
  return services;
}

async function openTrainerTab(tabName: string, timezone = 'Europe/London'): Promise<FakeServices> {
  const trainer = createUser({ role: 'trainer', timezone });
  const session = {
    ...createSession('2027-01-10T10:00:00Z'),
    hasOwnJoinUrl: false,
    studentId: 'student-1',
    studentName: 'Hafsa',
    studentLocalStart: '2027-01-10T15:00',
  };
  const services = createFakeServices({
    'GET /agenda': () => ({ data: { defaultJoinUrl: null, sessions: [session] } }),
    'GET /availability': () => ({ data: { acceptingStudents: true, weeklyTimes: [], slots: [] } }),
    'PATCH /me/settings': ({ body }) => ({ data: { ...trainer, ...(body as object) } }),
  });
  await renderApp(services, trainer);
  await pressControl('tab', tabName);
  return services;
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T16:41:00Z')));

describe('SessionsScreen', () => {
  it('enables the join button 10 minutes before the start without a refresh', async () => {
    await openStudentSessions(createSession('2027-01-08T16:52:00Z'));
    expect(await screen.findByRole('button', { name: 'Join session' })).toBeDisabled();

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Join session' })).toBeEnabled();
  });

  it('says why a session without a link cannot be joined', async () => {
    await openStudentSessions(createSession('2027-01-08T16:45:00Z', { joinUrl: null }));

    expect(await screen.findByText('Your trainer hasn’t added the link yet.')).toBeOnTheScreen();
  });

  it('opens a material of a finished session of this week', async () => {
    const { materialFiles } = await openStudentSessions(
      createSession('2027-01-04T17:00:00Z', { status: 'done', materials: [MATERIAL] }),
    );

    await pressControl('button', 'Open Wudu.pdf');

    expect(materialFiles.openFile).toHaveBeenCalledWith('user-1', MATERIAL);
  });

  it('explains the wait when the student has no trainer', async () => {
    const handlers = createStudentHandlers();
    const services = createFakeServices({
      ...handlers,
      'GET /sessions': () => ({ data: [] }),
      'GET /path': async request => {
        const path = (await handlers['GET /path']?.(request))?.data as Path;
        return { data: { ...path, trainerName: null } };
      },
    });
    await renderApp(services, createUser());

    await pressControl('tab', 'Sessions');

    expect(await screen.findByText('We’re finding your trainer')).toBeOnTheScreen();
  });
});

describe('SessionDetailScreen', () => {
  it('shows the start in the time zone of the student', async () => {
    await openTrainerTab('Sessions');

    await pressControl('button', /Hafsa/);

    expect(await screen.findByText('Sunday 3:00 pm for her')).toBeOnTheScreen();
  });

  it('refuses a file over 25 MB', async () => {
    const { materialFiles } = await openTrainerTab('Sessions');
    jest
      .mocked(materialFiles.pickFile)
      .mockResolvedValue({ fileName: 'Book.pdf', sizeBytes: 26_214_401, formPart: new Blob() });
    await pressControl('button', /Hafsa/);

    await pressControl('button', 'Add a material');

    expect(
      await screen.findByText('That file is over 25 MB. Choose a smaller one.'),
    ).toBeOnTheScreen();
  });
});

describe('AvailabilityScreen', () => {
  it('switches the account to the time zone of the device', async () => {
    const { api } = await openTrainerTab('Availability', 'America/New_York');

    await pressControl('button', 'Switch');
    await pressControl('button', 'Switch time zone');

    expect(api.requests.find(({ route }) => route === 'PATCH /me/settings')?.body).toEqual({
      timezone: 'Europe/London',
    });
  });

  it('hides the error of a failed request once the selection changes', async () => {
    await openTrainerTab('Availability');
    await pressControl('button', 'Add weekly times');
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', '4 pm');
    await pressControl('button', 'Add time');
    await screen.findByRole('alert');

    await pressControl('checkbox', 'Tuesday');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('sends an extra time as an instant', async () => {
    const { api } = await openTrainerTab('Availability');
    await pressControl('radio', 'By date');
    await pressControl('button', 'Add an extra time');

    await pressControl('radio', 'Tomorrow');
    await pressControl('radio', '12 pm');
    await pressControl('radio', '30 minutes past');
    await pressControl('button', 'Add time');

    expect(api.requests.find(({ route }) => route === 'POST /availability/slots')?.body).toEqual({
      startsAt: '2027-01-09T12:30:00.000Z',
    });
  });
});
