export const timePickerCopy = {
  hour: 'Hour',
  minutes: 'Minutes past',
  period: 'Before or after noon',
  am: 'am',
  pm: 'pm',
  formatMinuteLabel: (minute: number): string => `${minute} minutes past`,
};
