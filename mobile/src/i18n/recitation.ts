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
  privacyNote: 'Only you hear a take, unless you share it',
  thisWeek: 'This week',
  earlierWeeks: 'Earlier weeks',
  emptyTileStatus: 'Record a surah',
  hideText: 'Hide the words',
  showText: 'Show the words',
  textUnavailable: 'We couldn’t load the words. You can still record from memory.',
  readyTitle: 'Ready when you are',
  readyMessage: `Tap to record, for up to ${MAX_RECORDING_MINUTES} minutes`,
  recordingStatus: `Recording · up to ${MAX_RECORDING_MINUTES}:00`,
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
  permissionTitle: 'The microphone is off',
  permissionMessage:
    'Allow the microphone in your phone’s settings to record. Faseela only listens after you tap record.',
  recorderFailures: {
    tooShort: 'That was too short to keep. Have another go.',
    failed:
      'We couldn’t record that. Check that no other app is using the microphone, and that your phone has space.',
  },
  draftTitle: 'Listen back',
  draftName: 'your new take',
  draftMessages: {
    manual: 'Save it if you are happy, or have another go.',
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
    local: 'Uploads when you are online',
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
  sharedEmptyTitle: 'Nothing shared yet',
  sharedEmptyMessage: 'Her recordings are private. Any that she chooses to share will appear here.',
  formatTitle: (surahName: string): string => `Recite ${surahName}`,
  formatSurahNumber: (surahId: number): string => `Surah ${surahId}`,
  formatAyahCount: (ayahCount: number): string => formatCount(ayahCount, 'ayah'),
  formatSavedCount: (recordingCount: number): string =>
    `${formatCount(recordingCount, 'take')} saved`,
  formatSharedCount: (sharedCount: number): string => `${sharedCount} shared`,
  formatShareStatus: (trainerName: string, isShared: boolean): string =>
    isShared
      ? `${trainerName} can listen until you turn this off`
      : `Let ${trainerName} listen to this take`,
  formatRecordedAt: (createdAt: string, today: LocalDate): string =>
    `${formatRelativeDay(createdAt, today, 'dayMonth')}, ${formatDate(createdAt, 'time')}`,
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
