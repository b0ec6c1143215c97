/** The fixture writes each of these into its field. No other stored text contains any of them. */
export const PRIVATE_TEXTS = {
  emailDomain: 'marker-email.example.com',
  checkInGoal: 'marker-check-in-goal',
  checkInDifficulty: 'marker-check-in-difficulty',
  reviewAnswer: 'marker-weekly-review-answer',
  intention: 'marker-prayer-intention',
  recordingContent: 'marker-recording-content',
  sharedRecordingContent: 'marker-shared-recording-content',
  trainerNote: 'marker-trainer-note',
  defaultJoinUrl: 'https://example.com/marker-default-join-url',
  sessionJoinUrl: 'https://example.com/marker-session-join-url',
  materialFileName: 'marker-material-name.txt',
  materialContent: 'marker-material-content',
  safeguardingMessage: 'marker-safeguarding-message',
};

/** Returns the names of the private fields whose text occurs in `text`. */
export function findPrivateFields(text: string): string[] {
  return Object.entries(PRIVATE_TEXTS)
    .filter(([, privateText]) => text.includes(privateText))
    .map(([fieldName]) => fieldName);
}
