import { screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import {
  createContent,
  createPractice,
  createStudentHandlers,
  createUser,
} from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

const PRAYER_CONTENT = createContent({
  weeks: [
    {
      number: 1,
      title: 'Week',
      introduction: '',
      surahIds: [1],
      practices: [createPractice({ id: 1, type: 'prayer', detail: 'Instructions' })],
    },
  ],
});

async function openWeekScreen(content = createContent()): Promise<FakeServices> {
  const services = createFakeServices(createStudentHandlers(content));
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

  it('keeps the instructions of a practice that was just ticked', async () => {
    await openWeekScreen(PRAYER_CONTENT);

    await pressControl('checkbox', 'Practice 1');

    expect(screen.getByText('Instructions')).toBeOnTheScreen();
  });

  it('collapses a ticked practice when its day is shown again', async () => {
    await openWeekScreen(PRAYER_CONTENT);
    await pressControl('checkbox', 'Practice 1');

    await pressControl('tab', 'Day 2');
    await pressControl('tab', 'Day 1, finished');

    expect(screen.queryByText('Instructions')).toBeNull();
  });

  it('says when the disabled review button opens', async () => {
    await openWeekScreen();

    expect(screen.getByRole('button', { name: 'Write review' })).toBeDisabled();
    expect(screen.getByText('Opens on Thursday, or when all 7 days are done')).toBeOnTheScreen();
  });
});
