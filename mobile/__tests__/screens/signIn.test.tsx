import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { FakeHandlers } from '../support/fakeApi';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { showKeyboard } from '../support/keyboard';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function openCodeScreen(handlers: FakeHandlers = {}): Promise<FakeServices> {
  const services = createFakeServices({ 'POST /auth/code': () => ({ status: 204 }), ...handlers });
  await renderApp(services);
  fireEvent.changeText(screen.getByLabelText('Your e-mail'), 'amina@example.com');
  await pressControl('button', 'Send me a code');
  await screen.findByLabelText('6-digit code');
  return services;
}

async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime(0);
}

describe('SignInScreen', () => {
  it('shows an error for an invalid e-mail', async () => {
    await renderApp(createFakeServices());
    fireEvent.changeText(screen.getByLabelText('Your e-mail'), 'amina@');

    await pressControl('button', 'Send me a code');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter an e-mail address, like you@example.com',
    );
  });

  it('hides the tagline while the keyboard is open', async () => {
    await renderApp(createFakeServices());

    await showKeyboard();

    expect(screen.queryByText(/Grow a steady practice/)).toBeNull();
  });
});

describe('SignInCodeScreen', () => {
  it('submits a complete code in normalized digits', async () => {
    const { api } = await openCodeScreen();

    await enterCode('١٢٣ ٤٥٦');

    expect(api.requests.at(-1)?.body).toEqual({ email: 'amina@example.com', code: '123456' });
  });

  it.each([
    [400, 'sign_in_code_invalid', 'Wrong or expired code'],
    [429, 'sign_in_locked', 'Too many tries. Wait 15 minutes, then ask for a new code.'],
  ])('explains a %i %s response', async (status, code, expectedMessage) => {
    await openCodeScreen({ 'POST /auth/verify': () => ({ status, data: { code } }) });

    await enterCode('123456');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows a retry message after 10 s without a response', async () => {
    await openCodeScreen({
      'POST /auth/verify': ({ config }) =>
        new Promise((_resolve, reject) =>
          setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), config.timeout),
        ),
    });
    await enterCode('123456');

    await advanceTime(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This is taking longer than usual. Please try again.',
    );
  });

  it('enables resending after 30 s', async () => {
    await openCodeScreen();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
