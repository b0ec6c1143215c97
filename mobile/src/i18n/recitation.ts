import { MAX_RECORDING_SECONDS, type LocalDate } from '@faseela/domain';
import { ApiError } from '../api/apiError';
import type { UploadFailureCode } from '../sync/uploadQueueStore';
import { formatDate, formatRelativeDay } from '../utils/dateFormat';
import { formatAudioTime } from '../utils/recordings';
import { getErrorMessage } from './errors';
import { formatCount } from './plural';

const MAX_RECORDING_MINUTES = MAX_RECORDING_SECONDS / 60;

export const recitationCopy = {
  introTitle: 'Hear yourself grow',
  introMessage: 'Record a surah, listen back and notice how far you have come.',
  privacyNote: 'Private, unless you choose to share',
  parentNote: 'Never shared with parents',
  thisWeek: 'This week',
  earlierWeeks: 'Earlier weeks',
  emptyTileStatus: 'Record a surah',
  textUnavailable: 'We couldn’t load the words. You can still record from memory.',
  recordingStatus: `Recording · up to ${MAX_RECORDING_MINUTES}:00`,
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
  recorderStates: {
    ready: {
      title: 'Ready when you are',
      message: `Tap to record, for up to ${MAX_RECORDING_MINUTES} minutes`,
    },
    permissionDenied: {
      title: 'The microphone is off',
      message: 'Allow it in your phone’s settings. Faseela only listens after you tap record.',
    },
    tooShort: { title: 'That was very short', message: 'Tap once to start, then again to stop.' },
    failed: {
      title: 'That didn’t record',
      message: 'Check that your phone has space and that no other app is using the microphone.',
    },
  },
  draftTitle: 'Listen back',
  draftWaiting: 'A take is waiting to be saved',
  draftName: 'your new take',
  draftMessages: {
    manual: 'Keep it, or have another go.',
    interruption: 'Recording was interrupted. Everything up to then is here.',
    limit: `That’s the full ${MAX_RECORDING_MINUTES} minutes. It is all here.`,
  },
  saveRecording: 'Save take',
  savedToast: 'Take saved',
  delete: 'Delete',
  deleteRecording: 'Delete take',
  deletedToast: 'Take deleted',
  deleteDialog: {
    title: 'Delete this take?',
    message: 'It will be gone for good.',
    confirmLabel: 'Yes, delete it',
    cancelLabel: 'Keep it',
  },
  deleteSharedOffline:
    'It will be gone for good, but your trainer can listen until you are back online.',
  discardDialog: {
    title: 'Leave without saving?',
    message: 'This take will be lost.',
    confirmLabel: 'Discard take',
    cancelLabel: 'Stay here',
  },
  listTitle: 'Your takes',
  onlyYou: 'Only you',
  emptyTitle: 'No takes yet',
  emptyMessage: 'Tap the microphone to make your first. It doesn’t have to be perfect.',
  listIncomplete: 'We couldn’t check for takes from your other phones.',
  uploadStates: {
    local: 'Uploads when online',
    uploading: 'Uploading…',
    uploaded: 'Backed up',
    failed: 'Not backed up yet',
  },
  retryUpload: 'Try backing up again',
  shared: 'Shared with your trainer',
  shareTitle: 'Share with your trainer',
  shareNeedsTrainer: 'You can share once you have a trainer',
  shareNeedsUpload: 'You can share once this take is backed up',
  playbackPosition: 'Playback position',
  playbackFailed: 'We couldn’t play that take. Check your connection and try again.',
  playbackBlocked: 'Stop recording first, then listen.',
  sharedListTitle: 'Shared recordings',
  sharedListFailed: 'We couldn’t load her shared recordings.',
  sharedTextFailed: 'We couldn’t load the words of this surah.',
  readAlong: 'Read along',
  formatReadAlong: (surahName: string): string => `Read along with ${surahName}`,
  sharedEmptyTitle: 'Nothing shared yet',
  sharedEmptyMessage: 'Her recordings are private. Any that she chooses to share will appear here.',
  formatTitle: (surahName: string): string => `Recite ${surahName}`,
  formatSurahNumber: (surahId: number): string => `Surah ${surahId}`,
  formatSurahStatus: (ayahCount: number, recordingCount: number): string =>
    recordingCount > 0
      ? `${formatCount(ayahCount, 'ayah')} · ${formatCount(recordingCount, 'take')}`
      : formatCount(ayahCount, 'ayah'),
  formatSavedCount: (recordingCount: number): string =>
    `${formatCount(recordingCount, 'take')} saved`,
  formatSharedCount: (sharedCount: number): string => `${sharedCount} shared`,
  formatShareStatus: (trainerName: string, isShared: boolean): string =>
    isShared
      ? `${trainerName} can listen until you turn this off`
      : `Let ${trainerName} listen to this take`,
  /** The no-break space keeps "pm" on the line of its time. */
  formatRecordedAt: (createdAt: string, today: LocalDate): string =>
    `${formatRelativeDay(createdAt, today, 'dayMonth')}, ${formatDate(createdAt, 'time').replace(' ', '\u00A0')}`,
  formatPosition: (positionSec: number, durationSec: number): string =>
    `${formatAudioTime(positionSec)} of ${formatAudioTime(durationSec)}`,
  formatPlay: (recordingName: string): string => `Play ${recordingName}`,
  formatPause: (recordingName: string): string => `Pause ${recordingName}`,
  formatOptions: (recordingName: string): string => `Options for ${recordingName}`,
  formatShowAll: (recordingCount: number): string => `Show all ${recordingCount} recordings`,
  formatUploadFailure: (failureCode: UploadFailureCode): string =>
    failureCode === 'file_missing'
      ? 'The sound for this take is no longer on your phone.'
      : getErrorMessage(new ApiError(failureCode, null, failureCode)),
};
