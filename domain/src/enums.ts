export const ROLES = ['student', 'parent', 'trainer'] as const;
export type Role = (typeof ROLES)[number];

export const PRACTICE_TYPES = [
  'quran',
  'recite',
  'prayer',
  'tasbih',
  'dua',
  'hadith',
  'seerah',
  'sunnah',
  'custom',
] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const PRAYER_STATUSES = ['on_time', 'late', 'missed'] as const;
export type PrayerStatus = (typeof PRAYER_STATUSES)[number];

export const TRAINER_NOTE_STATUSES = ['thriving', 'steady', 'needs_support'] as const;
export type TrainerNoteStatus = (typeof TRAINER_NOTE_STATUSES)[number];

export const DUA_CATEGORIES = [
  'waking-sleeping',
  'food',
  'home-travel',
  'wudu-prayer',
  'study',
  'worry-feelings',
  'family-friends',
  'morning-evening',
] as const;
export type DuaCategory = (typeof DUA_CATEGORIES)[number];

export const SOURCE_COLLECTIONS = [
  'quran',
  'bukhari',
  'muslim',
  'abudawud',
  'tirmidhi',
  'nasai',
  'ibnmajah',
] as const;
export type SourceCollection = (typeof SOURCE_COLLECTIONS)[number];

export const TRANSLATION_LANGUAGES = [
  'en',
  'bn',
  'es',
  'fr',
  'id',
  'ru',
  'sv',
  'tr',
  'ur',
  'zh',
] as const;
export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];
