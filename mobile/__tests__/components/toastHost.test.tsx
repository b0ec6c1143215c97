import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const MESSAGE = 'Week 2 is still being prepared.';

async function showToast(): Promise<void> {
  await renderApp(createFakeServices(createStudentHandlers()), createUser());
  await pressControl('button', 'Week 2, locked');
  await screen.findByText(MESSAGE);
}

describe('ToastHost', () => {
  it('hides the toast after four seconds', async () => {
    await showToast();

    await advanceTime(4000);

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('hides the toast when it is pressed', async () => {
    await showToast();

    await pressControl('button', 'Dismiss message');

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('keeps a sheet open when the toast above it is pressed', async () => {
    await showToast();
    await pressControl('button', 'Settings');
    await pressControl('button', 'Change your name');

    await pressControl('button', 'Dismiss message');
    await advanceTime(1000);

    expect(screen.getByDisplayValue('Amina')).toBeOnTheScreen();
  });
});
