import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { StudentDetail, StudentPage } from '../../src/api/generated';
import type { FakeHandlers } from '../support/fakeApi';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createUser } from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';

const NAMES = ['Amina', 'Hafsa', 'Ṣafiyya'];

const DETAIL: StudentDetail = {
  id: 'student-0',
  displayName: 'Amina',
  startDate: '2027-01-08',
  currentWeek: 1,
  daysFinished: 0,
  overallPercent: 0,
  streak: 0,
  nextSessionAt: null,
  checkInAnswers: {},
  reviews: [],
  trainerNote: null,
};

/** One student a page; the cursor is the index of the page. */
function createPage(pageIndex: number): StudentPage {
  return {
    items: [
      {
        id: `student-${pageIndex}`,
        displayName: NAMES[pageIndex] ?? '',
        currentWeek: 1,
        daysFinished: 0,
        noteStatus: null,
        attentionReason: null,
        inactiveDayCount: 0,
      },
    ],
    nextCursor: pageIndex + 1 < NAMES.length ? String(pageIndex + 1) : null,
    studentCount: NAMES.length,
    nearbySessionTimes: ['2027-01-07T23:00:00Z', '2027-01-08T18:00:00Z'],
  };
}

async function openStudentsScreen(handlers: FakeHandlers = {}): Promise<FakeServices> {
  const services = createFakeServices({
    'GET /students': ({ config }) => ({
      data: createPage(Number(/cursor=(\d+)/.exec(config.url ?? '')?.[1] ?? 0)),
    }),
    'GET /students/student-0': () => ({ data: DETAIL }),
    ...handlers,
  });
  await renderApp(services, createUser({ role: 'trainer' }));
  return services;
}

async function openNoteEditor(): Promise<void> {
  await openStudentsScreen();
  await pressControl('button', /Amina/);
  await pressControl('button', 'Set her status');
}

describe('StudentsScreen', () => {
  it('counts only the sessions of the device date', async () => {
    await openStudentsScreen();

    expect(await screen.findByText('3 students · 1 session today')).toBeOnTheScreen();
  });

  it('finds a student on a page that was not yet fetched', async () => {
    await openStudentsScreen();

    fireEvent.changeText(await screen.findByLabelText('Search by name'), 'safi');

    expect(await screen.findByText('Ṣafiyya')).toBeOnTheScreen();
  });
});

describe('StudentDetailScreen', () => {
  it('refetches the shared recordings on pull to refresh', async () => {
    const listRecordings = jest.fn(() => ({ data: { items: [], nextCursor: null } }));
    await openStudentsScreen({ 'GET /students/student-0/recordings': listRecordings });
    await pressControl('button', /Amina/);
    await waitFor(() => expect(listRecordings).toHaveBeenCalledTimes(1));

    screen.UNSAFE_getAllByType(RefreshControl).forEach(control => fireEvent(control, 'refresh'));

    await waitFor(() => expect(listRecordings).toHaveBeenCalledTimes(2));
  });
});

describe('StudentDetailScreen', () => {
  it('replaces the cached detail when the server answers 404', async () => {
    const { api } = await openStudentsScreen();
    await pressControl('button', /Amina/);
    await screen.findByText('Week 1 of 24');
    await pressControl('button', 'Back');
    api.handlers['GET /students/student-0'] = () => ({ status: 404, data: { code: 'not_found' } });

    await pressControl('button', /Amina/);

    expect(await screen.findByText('She is no longer your student')).toBeOnTheScreen();
  });
});

describe('TrainerNoteScreen', () => {
  it('shows the sentence that a parent sees for the selected status', async () => {
    await openNoteEditor();

    await pressControl('radio', /Needs support/);

    expect(
      screen.getByText('Her trainer says a little extra encouragement would help.'),
    ).toBeOnTheScreen();
  });

  it('keeps the note after a failed save', async () => {
    await openNoteEditor();
    fireEvent.changeText(screen.getByLabelText('Private note'), 'Ask about school');

    await pressControl('button', 'Save');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Ask about school');
  });

  it('asks before it discards a note', async () => {
    await openNoteEditor();
    fireEvent.changeText(screen.getByLabelText('Private note'), 'Ask about school');

    await pressControl('button', 'Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
