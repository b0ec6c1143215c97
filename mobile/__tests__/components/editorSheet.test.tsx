import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { createFakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const ANIMATION_TIMEOUT_MS = 1000;

async function editName(displayName: string): Promise<void> {
  await renderApp(createFakeServices(createStudentHandlers()), createUser());
  await pressControl('button', 'Settings');
  await pressControl('button', 'Change your name');
  fireEvent.changeText(screen.getByDisplayValue('Amina'), displayName);
}

async function pressAndroidBack(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

describe('EditorSheet', () => {
  it('closes without a question when nothing has changed', async () => {
    await editName('Amina');

    await pressAndroidBack();

    expect(screen.queryByDisplayValue('Amina')).toBeNull();
  });

  it('asks before it discards a change', async () => {
    await editName('Noor');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('shows its dialog in the same native modal', async () => {
    await editName('Noor');

    await pressControl('button', 'Close');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('is hidden from screen readers behind its dialog', async () => {
    await editName('Noor');

    await pressControl('button', 'Close');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('keeps the text when the back button closes its dialog', async () => {
    await editName('Noor');
    await pressControl('button', 'Close');

    await pressAndroidBack();

    expect(screen.getByDisplayValue('Noor')).toBeOnTheScreen();
  });

  it('closes when the change is discarded', async () => {
    await editName('Noor');
    await pressControl('button', 'Close');

    await pressControl('button', 'Discard changes');
    await advanceTime(ANIMATION_TIMEOUT_MS);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('announces the error of a field', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await editName('N'.repeat(41));

    expect(announce).toHaveBeenLastCalledWith('1 character too long');
  });
});
