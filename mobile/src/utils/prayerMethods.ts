/** Each is the name of a factory in adhan's CalculationMethod. */
export const PRAYER_METHODS = [
  'MuslimWorldLeague',
  'MoonsightingCommittee',
  'NorthAmerica',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'Turkey',
  'Singapore',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Tehran',
] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

export type AsrSchool = 'standard' | 'hanafi';

/** ISO 3166-1 alpha-2 codes. Every other country defaults to MuslimWorldLeague. */
const COUNTRY_CODES_BY_METHOD: Partial<Record<PrayerMethod, string[]>> = {
  MoonsightingCommittee: ['GB'],
  NorthAmerica: ['US', 'CA'],
  UmmAlQura: ['SA', 'YE'],
  Egyptian: ['EG', 'SD', 'LY', 'SY', 'LB'],
  Karachi: ['PK', 'IN', 'BD', 'AF'],
  Turkey: ['TR'],
  Singapore: ['SG', 'MY', 'ID', 'BN'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
  Tehran: ['IR'],
};

const HANAFI_COUNTRY_CODES = ['PK', 'IN', 'BD', 'AF', 'UZ', 'KZ', 'KG', 'TJ', 'TM'];

export function getDefaultMethod(countryCode: string): PrayerMethod {
  return (
    PRAYER_METHODS.find(method => COUNTRY_CODES_BY_METHOD[method]?.includes(countryCode)) ??
    'MuslimWorldLeague'
  );
}

export function getDefaultAsrSchool(countryCode: string): AsrSchool {
  return HANAFI_COUNTRY_CODES.includes(countryCode) ? 'hanafi' : 'standard';
}
