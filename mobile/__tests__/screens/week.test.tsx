import { screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createStudentHandlers, createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

async function openWeekScreen(): Promise<FakeServices> {
  const services = createFakeServices(createStudentHandlers());
  await renderApp(services, createUser());
  await pressControl('button', 'Continue');
  return services;
}

describe('WeekScreen', () => {
  it('shows a tick while the server is unreachable', async () => {
    const { api } = await openWeekScreen();
    delete api.handlers['POST /sync'];

    await pressControl('checkbox', 'Practice 1');

    expect(screen.getByRole('checkbox', { name: 'Practice 1' })).toBeChecked();
  });

  it('plays the success haptic when a tick finishes the day', async () => {
    const { haptics } = await openWeekScreen();

    await pressControl('checkbox', 'Practice 1');

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('says when the disabled review button opens', async () => {
    await openWeekScreen();

    expect(screen.getByRole('button', { name: 'Write review' })).toBeDisabled();
    expect(screen.getByText('Opens on Thursday, or when all 7 days are done')).toBeOnTheScreen();
  });
});
