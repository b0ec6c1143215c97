import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { User } from '../../src/api/generated';
import type { Services } from '../../src/services/types';
import { startSignedInRuntime } from './signedInRuntime';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app, signed in as `user` if one is given. */
export async function renderApp(services: Services, user?: User): Promise<void> {
  if (user) {
    await startSignedInRuntime(services, user);
  }
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  // userEvent.press advances the timers outside act, where a response's render is not flushed.
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}
