import { formatCount } from './plural';

export const sunnahCopy = {
  title: 'Small deeds count',
  hint: 'Tap each time you follow a sunnah.',
  today: 'today',
  undo: 'Undo last tap',
  nothingToUndo: 'No taps to undo yet',
  historyTitle: 'Last 7 days',
  ideasTitle: 'Ideas for today',
  privacy: 'Only you see your count',
  ideas: [
    { title: 'Smile at someone', subtitle: 'A cheerful face is a kindness.' },
    { title: 'Say bismillah first', subtitle: 'Before a meal or a snack.' },
    { title: 'Give salam first', subtitle: 'At home, at school or in a message.' },
    { title: 'Start with the right', subtitle: 'When you put on your shoes or coat.' },
    { title: 'Clear the way', subtitle: 'Move something that could trip someone.' },
    { title: 'Drink slowly', subtitle: 'Take your water in three breaths.' },
    { title: 'Thank someone', subtitle: 'Tell them what it meant to you.' },
    { title: 'Help at home', subtitle: 'Do one job before you are asked.' },
    { title: 'Check on someone ill', subtitle: 'Visit, call or send a kind message.' },
    { title: 'Make dua for a friend', subtitle: 'When she doesn’t know about it.' },
    { title: 'Sleep on your right side', subtitle: 'Remember Allah as you lie down.' },
  ],
  formatCounterLabel: (count: number): string => `Add a sunnah, ${count} today`,
  formatTotal: (count: number): string => formatCount(count, 'sunnah'),
};
