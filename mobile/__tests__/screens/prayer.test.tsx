import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { PracticeAction } from '../../src/api/generated';
import { createFakeGeolocation } from '../support/fakeGeolocation';
import type { FakeServices } from '../support/fakeServices';
import { openPrayerScreen } from '../support/prayerFlows';
import { advanceTime, pressControl } from '../support/renderApp';

const geolocation = createFakeGeolocation({ getPermission: () => Promise.resolve('granted') });

async function listSyncedActions({ api }: FakeServices): Promise<PracticeAction[]> {
  await advanceTime(2000);
  return api.requests
    .filter(request => request.route === 'POST /sync')
    .flatMap(request => (request.body as { actions: PracticeAction[] }).actions);
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T16:41Z')));

describe('PrayerScreen', () => {
  it.each([
    ['Late', ['prayer_status', 'practice_completion']],
    ['Missed', ['prayer_status']],
  ])('for a prayer marked %s today syncs %j', async (statusName, expected) => {
    const services = await openPrayerScreen();

    await pressControl('radio', statusName);

    expect((await listSyncedActions(services)).map(action => action.type)).toEqual(expected);
  });

  it('ticks no practice for a prayer from before the week opened', async () => {
    const services = await openPrayerScreen();

    await pressControl('button', 'Previous day');
    await pressControl('button', 'Fajr');
    await pressControl('radio', 'On time');

    expect(await listSyncedActions(services)).toMatchObject([{ prayerDate: '2027-01-07' }]);
  });

  it('credits an Isha after midnight to the previous date and its practice', async () => {
    jest.setSystemTime(new Date('2027-01-09T00:30Z'));
    const services = await openPrayerScreen();

    await pressControl('radio', 'On time');

    expect(await listSyncedActions(services)).toMatchObject([
      { prayer: 'isha', prayerDate: '2027-01-08' },
      { practiceItemId: 1 },
    ]);
  });

  it('clears a status', async () => {
    await openPrayerScreen();
    await pressControl('radio', 'Missed');

    await pressControl('button', 'Clear Asr');

    expect(screen.getByLabelText(/^Friday.*Asr: Not logged/)).toBeOnTheScreen();
  });

  it('offers no status before a prayer starts', async () => {
    await openPrayerScreen({ geolocation });

    await pressControl('button', /^Isha/);

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('syncs one action for an intention whose field is still focused when the screen closes', async () => {
    const services = await openPrayerScreen();

    await userEvent.type(screen.getByLabelText('Intention for Asr'), 'Thanks', { skipBlur: true });
    await pressControl('button', 'Back');

    expect(await listSyncedActions(services)).toMatchObject([
      { prayer: 'asr', intention: 'Thanks' },
    ]);
  });

  it('keeps an intention of 141 characters as an unsynced draft', async () => {
    const services = await openPrayerScreen();

    fireEvent.changeText(screen.getByLabelText('Intention for Asr'), 'a'.repeat(141));
    await pressControl('button', 'Fajr');
    await pressControl('button', /^Asr/);

    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
    expect(await listSyncedActions(services)).toEqual([]);
  });

  it('offers the alternative practice while "Not praying today" is on', async () => {
    await openPrayerScreen();

    await pressControl('switch', /Not praying today/);

    expect(screen.getByRole('button', { name: /Counts as “Log one prayer”/ })).toBeOnTheScreen();
  });

  it('greys the day in the grid while "Not praying today" is on', async () => {
    await openPrayerScreen();

    await pressControl('switch', /Not praying today/);

    expect(screen.getByLabelText(/^Friday\. Fajr: Not praying/)).toBeOnTheScreen();
  });

  it('sends neither the pause nor the location to the server', async () => {
    const services = await openPrayerScreen({ geolocation });

    await pressControl('radio', 'Missed');
    await pressControl('switch', /Not praying today/);

    expect(await listSyncedActions(services)).toMatchObject([{ prayer: 'maghrib' }]);
    expect(JSON.stringify(services.api.requests)).not.toMatch(/pause|latitude|51\.5074/i);
  });
});

describe('PrayerSettingsScreen', () => {
  it('moves a prayer time in the log by the adjustment', async () => {
    await openPrayerScreen({ geolocation });
    await pressControl('button', 'Prayer time settings');

    await pressControl('button', 'Isha one minute later');
    await pressControl('button', 'Back');

    expect(screen.getByText('Isha 5:46')).toBeOnTheScreen();
  });

  it('resets the adjustments', async () => {
    await openPrayerScreen({ geolocation });
    await pressControl('button', 'Prayer time settings');
    await pressControl('button', 'Isha one minute later');

    await pressControl('button', 'Go back to the calculated times');

    expect(screen.getByText('5:45')).toBeOnTheScreen();
  });
});

describe('PrayerTimetableScreen', () => {
  it('shows the Hijri date and the times of a later date', async () => {
    await openPrayerScreen({ geolocation });

    await pressControl('button', /^Timetable/);

    expect(screen.getByRole('listitem', { name: /^Tomorrow/ })).toHaveTextContent(
      /1 Sha‘ban.*Maghrib4:15/,
    );
  });
});
