import type { CHECK_IN_OPTIONS, CheckInChoiceQuestionId, CheckInQuestionId } from '@faseela/domain';

export const profileCopy = {
  title: 'Salam, and welcome',
  subtitle: 'Tell us a little about you.',
  editTitle: 'About you',
  trainerSubtitle: 'You have been approved as a trainer.',
  nameLabel: 'Your name',
  nameRequired: 'Tell us what to call you.',
  nameHints: {
    student: 'A first name is enough. Your trainer sees it.',
    parent: 'Your daughter sees this name.',
    trainer: 'Your students see this name.',
  },
  roleLabel: 'I am joining as',
  roleRequired: 'Choose Student or Parent.',
  roles: {
    student: { title: 'Student', subtitle: 'I want to grow my practice' },
    parent: { title: 'Parent', subtitle: 'I want to encourage my daughter' },
  },
};

type OptionLabels = {
  [Id in CheckInChoiceQuestionId]: Record<(typeof CHECK_IN_OPTIONS)[Id][number], string>;
};

const OPTION_LABELS: Partial<Record<CheckInQuestionId, Record<string, string>>> = {
  ageGroup: {
    under_13: '12 or younger',
    '13_to_14': '13 or 14',
    '15_to_16': '15 or 16',
    '17_or_over': '17 or older',
  },
  prayersPerDay: {
    beginning: 'I am just beginning',
    one_or_two: 'One or two',
    three_or_four: 'Three or four',
    all_five: 'All five',
  },
  arabicReading: {
    not_yet: 'Not yet',
    letters: 'I know the letters',
    slowly: 'Yes, slowly',
    fluently: 'Yes, comfortably',
  },
  surahsKnown: {
    none: 'None yet',
    one_to_three: 'One to three',
    four_to_ten: 'Four to ten',
    more_than_ten: 'More than ten',
  },
  duaHabit: {
    not_yet: 'I haven’t started',
    sometimes: 'Now and then',
    most_days: 'Most days',
    every_day: 'Every day',
  },
  bestTime: {
    morning: 'In the morning',
    afternoon: 'After school',
    evening: 'In the evening',
    varies: 'It changes',
  },
} satisfies OptionLabels;

export const checkInCopy = {
  title: 'Check-in',
  changeRole: 'I’m a parent, not a student',
  questions: {
    ageGroup: {
      title: 'How old are you?',
      hint: 'Your answers help your trainer get to know you.',
    },
    prayersPerDay: {
      title: 'How many prayers do you pray on most days?',
      hint: 'There is no wrong answer. This is just your start.',
    },
    arabicReading: {
      title: 'Can you read Arabic?',
      hint: 'Every ayah and dua here comes with its meaning.',
    },
    surahsKnown: { title: 'How many surahs do you know by heart?', hint: 'A rough guess is fine.' },
    duaHabit: { title: 'How often do you make dua?', hint: 'In any language, at any time.' },
    bestTime: {
      title: 'When do you have a few quiet minutes?',
      hint: 'Week 1 takes about five minutes a day.',
    },
    goal: { title: 'What would you love to change in 24 weeks?', hint: 'A few words are enough.' },
    difficulty: {
      title: 'What makes practising hard for you?',
      hint: 'It’s fine to write “not sure yet”.',
    },
  } satisfies Record<CheckInQuestionId, { title: string; hint: string }>,
  answerLabel: 'Your answer',
  choiceRequired: 'Choose the answer that fits best.',
  textRequired: 'Write a few words to continue.',
  submit: 'Start week 1',
  formatQuestionCount: (questionCount: number): string => `${questionCount} quick questions`,
};

/** Returns the label of a chosen option, or the text of a written answer. */
export function formatCheckInAnswer(questionId: CheckInQuestionId, answer: string): string {
  return OPTION_LABELS[questionId]?.[answer] ?? answer;
}
