import {
  MAX_ACTIVE_INVITE_CODES,
  MAX_MATERIALS_PER_SESSION,
  MAX_REMINDERS_PER_DAY,
  SESSION_NOTICE_HOURS,
  SIGN_IN_LOCK_MINUTES,
} from '@faseela/domain';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import type { RejectionReason } from '../api/generated';
import { formatCount } from './plural';

const MESSAGE_BY_ERROR_CODE: Record<ApiErrorCode, string> = {
  network_error: 'This needs a connection. Check yours and try again.',
  timeout: 'This is taking longer than usual. Please try again.',
  cancelled: 'That was stopped before it finished.',
  validation_failed: 'Something there doesn’t look right. Please check it and try again.',
  sign_in_code_invalid: 'Wrong or expired code',
  sign_in_locked: `Too many tries. Wait ${SIGN_IN_LOCK_MINUTES} minutes, then ask for a new code.`,
  sign_in_code_rate_limited:
    'That’s a lot of codes. Use the last one we sent, or try again in an hour.',
  unauthorized: 'Please sign in again.',
  account_deleted: 'This account has been deleted.',
  forbidden: 'Your account can’t do this.',
  not_found: 'This is no longer here.',
  role_locked: 'You have already started, so your role can’t change now.',
  check_in_required: 'Finish your check-in first.',
  review_not_open: 'Your review opens on day 7, or when all 7 days are done.',
  review_already_submitted: 'Your review for this week has already been sent.',
  slot_taken: 'That time was just taken',
  slot_overlap: 'That overlaps another of your times. Each one lasts an hour.',
  slot_booked: 'A student has booked that time. Cancel the session first.',
  session_same_day: 'You already have a session that day. Pick a different day.',
  session_week_full: 'You already have two sessions that week.',
  session_too_soon: `Sessions can be booked or changed until ${SESSION_NOTICE_HOURS} hours before they start.`,
  session_too_far_ahead: 'You can book up to four weeks ahead.',
  session_not_scheduled: 'That session has ended or was cancelled.',
  material_limit_reached: `A session can have ${MAX_MATERIALS_PER_SESSION} materials. Remove one to add another.`,
  week_incomplete: 'This week is missing something that it needs to be published.',
  week_out_of_order: 'Weeks are published in order, with no gaps.',
  week_in_use:
    'A student has opened this week, so it stays published and its required practices are fixed.',
  email_in_use: 'That e-mail already belongs to a student or a parent.',
  last_admin: 'The programme needs an admin. Make another trainer an admin first.',
  invite_code_unknown: 'We don’t recognise that code. Check it and try again.',
  invite_code_used: 'That code has already been used. Ask her for a new one.',
  invite_code_expired: 'That code has expired. Ask her for a new one.',
  invite_code_limit_reached: `You can have ${MAX_ACTIVE_INVITE_CODES} codes at once. Cancel one to make another.`,
  invite_code_rate_limited: 'Too many tries. Please wait an hour and try again.',
  already_linked: 'You are already linked to her.',
  reminder_limit_reached: `You have sent ${MAX_REMINDERS_PER_DAY} reminders today. You can send another tomorrow.`,
  recording_deleted: 'That recording was deleted.',
  recording_quota_exceeded: 'Your recording space is full. Delete some older takes to make room.',
  payload_too_large: 'That is too large to send.',
  unsupported_media_type: 'That kind of file can’t be added.',
  rate_limited: 'Too many tries. Please wait an hour and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  mail_unavailable: 'We couldn’t send the e-mail just now. Please try again in a few minutes.',
  storage_full: 'Faseela has run out of space to save this. Please try again later.',
};

export function getErrorMessage(error: unknown): string {
  // A newer server may send a code that this version of the app does not know.
  const isKnown = error instanceof ApiError && error.code in MESSAGE_BY_ERROR_CODE;
  return isKnown ? MESSAGE_BY_ERROR_CODE[error.code] : 'Something went wrong. Please try again.';
}

const CAUSE_BY_REJECTION_REASON: Record<RejectionReason, string> = {
  malformed: 'the app needs an update',
  date_in_future: 'your phone’s date is ahead',
  prayer_date_out_of_range: 'only the last seven days can be edited',
  unknown_item: 'that practice is no longer in the programme',
  week_locked: 'that week isn’t open yet',
  week_closed: 'that week was already closed',
};

export function getRejectionMessage(reason: RejectionReason, rejectedCount: number): string {
  return `${formatCount(rejectedCount, 'change')} couldn’t be saved, because ${CAUSE_BY_REJECTION_REASON[reason]}.`;
}
