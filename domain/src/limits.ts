const MEGABYTE = 1024 * 1024;

export const PROGRAMME_WEEK_COUNT = 24;
export const WEEKS_PER_STAGE = 6;
export const DAYS_PER_WEEK = 7;
export const SURAH_COUNT = 114;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_LOCK_MINUTES = 15;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 40;

export const MAX_CHECK_IN_ANSWER_LENGTH = 300;
export const REVIEW_ANSWER_COUNT = 3;
export const MIN_REVIEW_ANSWER_LENGTH = 20;
export const MAX_REVIEW_ANSWER_LENGTH = 1000;

export const MAX_SYNC_BATCH_SIZE = 500;
export const MAX_INTENTION_LENGTH = 140;
export const EDITABLE_PRAYER_DAY_COUNT = 7;
export const MAX_DHIKR_TARGET = 9999;

export const SESSION_DURATION_MINUTES = 60;
export const SESSIONS_PER_WEEK = 2;
export const SESSION_NOTICE_HOURS = 2;
export const SESSION_JOIN_LEAD_MINUTES = 10;
export const BOOKING_HORIZON_DAYS = 28;
export const MAX_MATERIAL_BYTES = 25 * MEGABYTE;
export const MAX_MATERIALS_PER_SESSION = 10;
export const MAX_TRAINER_NOTE_LENGTH = 200;

export const MAX_RECORDING_SECONDS = 600;
export const MAX_RECORDING_BYTES = 20 * MEGABYTE;
export const MAX_RECORDING_BYTES_PER_STUDENT = 1024 * MEGABYTE;

export const INVITE_CODE_LENGTH = 6;
export const INVITE_CODE_LIFETIME_HOURS = 48;
export const MAX_ACTIVE_INVITE_CODES = 5;
export const MAX_INVITE_ATTEMPTS_PER_HOUR = 10;
export const MAX_REMINDERS_PER_DAY = 3;
export const REMINDER_PRESET_COUNT = 3;
export const MAX_SAFEGUARDING_MESSAGE_LENGTH = 2000;

export const MAX_CONTENT_LENGTHS = {
  weekTitle: 30,
  title: 60,
  sentence: 300,
  paragraph: 2000,
  sourceNumber: 20,
} as const;
export const MAX_PRACTICE_MINUTES = 60;
export const MAX_SEERAH_PARAGRAPHS = 30;
export const MAX_SURAHS_PER_WEEK = 5;
