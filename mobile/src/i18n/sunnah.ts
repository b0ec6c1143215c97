import { formatCount } from './plural';

export const sunnahCopy = {
  title: 'Small deeds count',
  hint: 'Tap each time you follow a sunnah.',
  today: 'today',
  historyTitle: 'Last 7 days',
  historyEmpty: 'Nothing yet',
  historyFailed: 'We couldn’t load your last 7 days. Your taps still count.',
  ideasTitle: 'Ideas for today',
  privacy: 'Only you see your count',
  ideas: {
    smile: { title: 'Smile at someone', subtitle: 'A cheerful face is a kindness.' },
    bismillah: { title: 'Say bismillah first', subtitle: 'Before a meal or a snack.' },
    salam: { title: 'Give salam first', subtitle: 'At home, at school or in a message.' },
    rightFirst: { title: 'Start with the right', subtitle: 'When you put on your shoes or coat.' },
    clearPath: { title: 'Clear the way', subtitle: 'Move something that could trip someone.' },
    drinkSlowly: { title: 'Drink slowly', subtitle: 'Take your water in three breaths.' },
    thanks: { title: 'Thank someone', subtitle: 'Tell them what it meant to you.' },
    helpAtHome: { title: 'Help at home', subtitle: 'Do one job before you are asked.' },
    visitSick: { title: 'Check on someone ill', subtitle: 'Visit, call or send a kind message.' },
    duaForFriend: { title: 'Make dua for a friend', subtitle: 'When she doesn’t know about it.' },
    sleepOnRight: {
      title: 'Sleep on your right side',
      subtitle: 'Remember Allah as you lie down.',
    },
  },
  formatCounterLabel: (count: number): string => `Add a sunnah, ${count} today`,
  formatTotal: (count: number): string => formatCount(count, 'sunnah'),
};
