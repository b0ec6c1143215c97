import { fireEvent, screen } from '@testing-library/react-native';
import type { LinkedStudent } from '../../src/api/generated';
import type { FakeHandlers } from '../support/fakeApi';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const LINK_ROUTE = 'POST /parent/students';
const REMINDER_ROUTE = 'POST /parent/students/student-1/reminders';

const STUDENT: LinkedStudent = {
  studentId: 'student-1',
  displayName: 'Hafsa',
  currentWeek: 3,
  overallPercent: 10,
  status: 'steady',
  streak: 17,
  nextSessionAt: null,
  remainingReminderCount: 3,
};

async function openFamilyScreen(handlers: FakeHandlers = {}): Promise<FakeServices> {
  const services = createFakeServices({
    'GET /parent/students': () => ({ data: [STUDENT] }),
    ...handlers,
  });
  await renderApp(services, createUser({ role: 'parent', hasCheckedIn: false }));
  return services;
}

async function enterCode(codeText: string): Promise<void> {
  await pressControl('button', 'Add student');
  fireEvent.changeText(screen.getByLabelText('Her invite code'), codeText);
}

describe('AddStudentSheet', () => {
  it.each([
    [404, 'invite_code_unknown', /^We don’t recognise that code/],
    [409, 'invite_code_used', /^That code has already been used/],
    [410, 'invite_code_expired', /^That code has expired/],
    [429, 'invite_code_rate_limited', /^Too many tries/],
  ])('explains status %i with code %s', async (status, code, expectedMessage) => {
    await openFamilyScreen({ [LINK_ROUTE]: () => ({ status, data: { code } }) });
    await enterCode('KMN234');

    await pressControl('button', 'Link to her');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps a partly typed code when it is reopened', async () => {
    await openFamilyScreen();
    await enterCode('KMN');

    await pressControl('button', 'Close');
    await advanceTime(1000);
    await pressControl('button', 'Add student');

    expect(screen.getByLabelText('Her invite code')).toHaveDisplayValue('KMN');
  });
});

describe('ReminderSheet', () => {
  it('sends one reminder for a double tap', async () => {
    const { api } = await openFamilyScreen({ [REMINDER_ROUTE]: () => ({ data: STUDENT }) });
    await pressControl('button', 'Send reminder to Hafsa');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTime(0);

    expect(api.requests.filter(({ route }) => route === REMINDER_ROUTE)).toHaveLength(1);
  });

  it('reports a link that the student has removed', async () => {
    await openFamilyScreen({
      [REMINDER_ROUTE]: () => ({ status: 404, data: { code: 'not_found' } }),
    });
    await pressControl('button', 'Send reminder to Hafsa');

    await pressControl('button', 'Send');

    expect(screen.getByText('You are no longer linked to Hafsa.')).toBeOnTheScreen();
  });
});
