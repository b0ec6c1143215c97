export const notificationCopy = {
  channelNames: {
    messages: 'Family and programme',
    practice: 'Daily practice',
    sessions: 'Before a session',
    prayers: 'Prayer times',
  },
};
