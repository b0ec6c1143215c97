import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

async function openCheckIn(): Promise<void> {
  const user = createUser({ hasCheckedIn: false, canChangeRole: true });
  const services = createFakeServices({
    'PUT /me/profile': () => ({ data: { ...user, displayName: 'Yusra' } }),
  });
  await renderApp(services, user);
}

describe('CheckInScreen', () => {
  it('shows an error for an unanswered question', async () => {
    await openCheckIn();

    await pressControl('button', 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the answer that fits best.');
  });

  it('does not validate the next question on a double tap', async () => {
    await openCheckIn();
    await pressControl('radio', '13 or 14');

    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each(['Sign out', 'Delete account'])('offers "%s" in Settings', async name => {
    await openCheckIn();

    await pressControl('button', 'Settings');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('ProfileScreen', () => {
  it.each([
    ['Back', 'Leave without saving?'],
    ['Save', 'How old are you?'],
  ])('after an edit of the name, follows %s with "%s"', async (buttonName, expectedHeading) => {
    await openCheckIn();
    await pressControl('button', 'I’m a parent, not a student');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Yusra');

    await pressControl('button', buttonName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('goes back from a change of role', async () => {
    await openCheckIn();
    await pressControl('button', 'I’m a parent, not a student');

    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'How old are you?' })).toBeOnTheScreen();
  });
});
