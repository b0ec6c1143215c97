const PROGRESS_ITEMS = [
  'Her name, week and overall progress',
  'Her streak and the time of her next session',
];

const PRIVATE_PRACTICE_ITEMS = [
  'Her prayer log and intentions',
  'Which practices she ticks, and her tasbih and sunnah counts',
];

export const privacyCopy = {
  title: 'Who sees what',
  roleLabel: 'Show it for a',
  intros: {
    student: { title: 'Just for you', message: 'Your prayers and intentions stay yours.' },
    parent: {
      title: 'Progress only',
      message: 'You see how she’s growing, never what she writes.',
    },
    trainer: { title: 'Held in trust', message: 'You see what you need to guide her.' },
  },
  groups: {
    studentOnly: {
      title: 'Only you',
      items: [
        'Your prayer log and intentions',
        'Which practices you tick, and your tasbih and sunnah counts',
        'Your recordings, unless you share one',
      ],
    },
    deviceOnly: {
      title: 'Never leaves your phone',
      items: ['Your location or city', 'The days you mark “Not praying today”'],
    },
    studentAndTrainer: {
      title: 'You and your trainer',
      items: [
        'Your check-in and weekly reviews',
        'How many days you have finished, and the day you last practised',
        'Your session links and materials',
        'A recording, only while you share it',
      ],
    },
    studentAndParents: {
      title: 'You, your trainer and parents you invite',
      items: [
        'Your name, week and overall progress',
        'Your streak and the time of your next session',
        'How your trainer says you’re doing',
      ],
    },
    studentNotes: {
      title: 'Good to know',
      items: [
        'Your trainer and linked parents are notified when you finish a week, and can be reminded of your next session',
        'Programme admins see your name and your week',
        'Your trainer can keep a short note that only she reads',
        'If your trainer changes, we tell you. The new one can read your answers, and the old one no longer can',
      ],
    },
    parentVisible: {
      title: 'You see',
      items: [...PROGRESS_ITEMS, 'How her trainer says she’s doing'],
    },
    parentHidden: {
      title: 'You never see',
      items: [
        'Her check-in, reviews and recordings',
        ...PRIVATE_PRACTICE_ITEMS,
        'Her session links and materials, or her trainer’s note',
      ],
    },
    parentNotes: {
      title: 'Good to know',
      items: [
        'She sees your name when you link or send a reminder',
        'She can unlink you at any time',
      ],
    },
    trainerVisible: {
      title: 'You see, for your own students',
      items: [
        ...PROGRESS_ITEMS,
        'Her check-in and weekly reviews',
        'How many days she has finished, and the day she last practised',
        'A recording, only while she shares it',
      ],
    },
    trainerHidden: {
      title: 'You never see',
      items: [...PRIVATE_PRACTICE_ITEMS, 'Recordings she hasn’t shared'],
    },
    trainerNotes: {
      title: 'Good to know',
      items: [
        'She and her parents see the status you pick. Only you read your note',
        'Your access ends when she moves to another trainer',
        'Being an admin shows you only other students’ names and weeks',
      ],
    },
  },
  footnote:
    'No adverts and no tracking. Accounts are stored on your programme’s own server, which the people who run it can reach.',
  readNotice: 'Read the full privacy notice',
};
