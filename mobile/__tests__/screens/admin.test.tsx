import { fireEvent, screen } from '@testing-library/react-native';
import type { Trainer } from '../../src/api/generated';
import type { FakeHandlers } from '../support/fakeApi';
import { createFakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

const TRAINER: Trainer = {
  id: 'trainer-1',
  email: 'maryam@example.com',
  displayName: 'Ustadha Maryam',
  isAdmin: false,
  acceptingStudents: true,
  activeStudentCount: 0,
};

async function openPeople(handlers: FakeHandlers = {}): Promise<void> {
  const services = createFakeServices({
    'GET /admin/trainers': () => ({ data: { items: [TRAINER], nextOffset: null } }),
    'GET /admin/trainers/trainer-1': () => ({ data: TRAINER }),
    ...handlers,
  });
  await renderApp(services, createUser({ role: 'trainer', isAdmin: true }));
  await pressControl('tab', 'Programme');
  await pressControl('radio', 'People');
}

async function approveEmail(email: string): Promise<void> {
  await pressControl('button', 'Approve a trainer');
  fireEvent.changeText(screen.getByLabelText('Her e-mail'), email);
  await pressControl('button', 'Approve');
}

describe('TrainerApprovalScreen', () => {
  it('refuses an address without a domain', async () => {
    await openPeople();

    await approveEmail('halima@');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That doesn’t look like an e-mail address.',
    );
  });

  it('explains that an address belongs to another account', async () => {
    await openPeople({
      'POST /admin/trainers': () => ({ status: 409, data: { code: 'email_in_use' } }),
    });

    await approveEmail('amina@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/already belongs to a student or a parent/);
  });
});

describe('TrainerDetailScreen', () => {
  it('says that a trainer was removed when the server answers 404', async () => {
    await openPeople({
      'GET /admin/trainers/trainer-1': () => ({ status: 404, data: { code: 'not_found' } }),
    });

    await pressControl('button', /Ustadha Maryam/);

    expect(await screen.findByText('She is no longer a trainer')).toBeOnTheScreen();
  });

  it('keeps the dialog open when the removal fails', async () => {
    await openPeople();
    await pressControl('button', /Ustadha Maryam/);
    await pressControl('button', 'Remove access');

    await pressControl('button', 'Remove trainer');

    expect(screen.getByLabelText('Remove this trainer?')).toHaveTextContent(/needs a connection/);
  });
});
