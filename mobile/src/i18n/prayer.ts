import { PRAYERS, type Prayer, type PrayerStatus } from '@faseela/domain';
import type { PrayerMethod } from '../utils/prayerMethods';

const NAMES: Record<Prayer, string> = {
  fajr: 'Fajr',
  dhuhr: 'Dhuhr',
  asr: 'Asr',
  maghrib: 'Maghrib',
  isha: 'Isha',
};

const STATUS_NAMES: Record<PrayerStatus, string> = {
  on_time: 'On time',
  late: 'Late',
  missed: 'Missed',
};

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export const prayerCopy = {
  names: NAMES,
  statusNames: STATUS_NAMES,
  prayerTimes: 'Prayer times',
  prayerLog: 'Prayer log',
  now: 'Now',
  logIt: 'Log it',
  whichPrayer: 'Which prayer?',
  openLog: 'Open my prayer log',
  logPrivacy: 'Only you see your prayer log',
  noLocationTitle: 'Know when to pray',
  setLocation: 'Set your location',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  oldestDay: 'You can change the last 7 days.',
  intentionPlaceholder: 'Set an intention',
  intentionPrivacy: 'Only you see this',
  intentionSaved: 'Saved. Only you see this',
  intentionUnsaved: 'Your intention isn’t saved yet',
  summaryTitle: 'Last 7 days',
  summaryEmpty: 'Log a prayer to begin',
  summaryFailed: 'We couldn’t load your last 7 days. You can still log prayers.',
  notLogged: 'Not logged',
  timetable: { title: 'Timetable', subtitle: 'Times for the month ahead' },
  reminders: { title: 'Reminders', subtitle: 'Know when a prayer begins' },
  formatCountdown: (minutes: number): string => `Next · in ${formatDuration(minutes)}`,
  formatPrayerAt: (prayer: Prayer, time: string): string => `${NAMES[prayer]} at ${time}`,
  formatPrayerNow: (prayer: Prayer): string => `${NAMES[prayer]} now`,
  formatLogTitle: (prayer: Prayer): string => `Log ${NAMES[prayer]}`,
  formatLogged: (prayer: Prayer): string => `${NAMES[prayer]} logged`,
  formatLoggedCount: (count: number): string => `${count} of ${PRAYERS.length} logged`,
  formatClearLabel: (prayer: Prayer): string => `Clear ${NAMES[prayer]}`,
  formatNotStarted: (prayer: Prayer, time: string): string =>
    `You can log ${NAMES[prayer]} from ${time}.`,
  formatIntentionLabel: (prayer: Prayer): string => `Intention for ${NAMES[prayer]}`,
  formatStartTime: (dayName: string, time: string): string => `${dayName}, from ${time}`,
  formatSunrise: (time: string): string => `Sunrise ${time}`,
  formatStatusCount: (status: PrayerStatus, count: number): string =>
    `${count}\u00A0${STATUS_NAMES[status].toLowerCase()}`,
  formatTimezoneWarning: (cityName: string | null): string =>
    `${cityName ?? 'Your saved location'} is far from your phone’s time zone. These times follow your phone’s clock.`,
};

export const prayerPauseCopy = {
  title: 'Not praying today',
  description: 'For your period. It stays on this phone, and nobody else is told.',
  activeDescription: 'Stays on until you turn it off. Your family and trainer aren’t told.',
  pausedDay: 'Not praying',
  alternativesTitle: 'Stay close in other ways',
  alternativesMessage: 'These count on your path too. Prayer reminders are silent.',
  openTasbih: 'Make some dhikr',
  openTasbihDetail: 'As much or as little as you like',
  done: 'Done',
  formatDhikr: (name: string, count: number): string => `${name}, ${count} times`,
  formatReplacedPractice: (label: string): string => `Counts as “${label}”`,
};

export const prayerSettingsCopy = {
  open: 'Prayer time settings',
  noLocationTitle: 'Where do you pray?',
  noLocationMessage: 'Prayer times follow the sun, so Faseela needs your city to work them out.',
  method: 'Calculation method',
  defaultMethod: 'Usual where you are',
  asrTime: 'Asr time',
  asrSchools: [
    { value: 'standard', label: 'Standard' },
    { value: 'hanafi', label: 'Hanafi (later)' },
  ] as const,
  asrHint: 'Not sure? Ask your family or your trainer which one you follow.',
  adjustments: 'Match your mosque',
  resetAdjustments: 'Go back to the calculated times',
  methods: {
    MuslimWorldLeague: { title: 'Muslim World League', subtitle: 'Europe and much of the world' },
    MoonsightingCommittee: { title: 'Moonsighting Committee', subtitle: 'UK and North America' },
    NorthAmerica: { title: 'ISNA', subtitle: 'USA and Canada' },
    UmmAlQura: { title: 'Umm al-Qura', subtitle: 'Saudi Arabia' },
    Egyptian: { title: 'Egyptian General Authority', subtitle: 'Egypt and nearby countries' },
    Karachi: { title: 'Karachi', subtitle: 'Pakistan, India and Bangladesh' },
    Turkey: { title: 'Diyanet', subtitle: 'Türkiye' },
    Singapore: { title: 'Singapore', subtitle: 'Also Malaysia and Indonesia' },
    Dubai: { title: 'Dubai', subtitle: 'United Arab Emirates' },
    Kuwait: { title: 'Kuwait' },
    Qatar: { title: 'Qatar' },
    Tehran: { title: 'University of Tehran', subtitle: 'Iran' },
  } satisfies Record<PrayerMethod, { title: string; subtitle?: string }>,
  formatEarlier: (prayer: Prayer): string => `${NAMES[prayer]} one minute earlier`,
  formatLater: (prayer: Prayer): string => `${NAMES[prayer]} one minute later`,
  formatAdjustmentHint: (minutes: number): string =>
    `Move a time by up to ${minutes} minutes to match your local timetable.`,
  formatAdjustedTime: (time: string, minutes: number): string =>
    minutes === 0 ? time : `${time} · ${minutes > 0 ? '+' : '−'}${Math.abs(minutes)} min`,
};
