import type { DuaCategory } from '@faseela/domain';

const PREVIEW_WORD_COUNT = 3;

const CATEGORY_NAMES: Record<DuaCategory, string> = {
  'waking-sleeping': 'Waking and sleeping',
  food: 'Food',
  'home-travel': 'Home and travel',
  'wudu-prayer': 'Wudu and prayer',
  study: 'Study',
  'worry-feelings': 'Worry and feelings',
  'family-friends': 'Family and friends',
  'morning-evening': 'Morning and evening',
};

export const duaCopy = {
  filterNames: { all: 'All', memorized: 'Memorized', ...CATEGORY_NAMES },
  categories: 'Categories',
  search: 'Search duas',
  memorized: 'Memorized',
  notMemorizedHint: 'Know it by heart? Tap the eye above to test yourself.',
  practisedToday: 'Practised today',
  practisedConfirmation: 'You practised this today',
  revealHint: 'Say each word, then tap it to check',
  noMatch: {
    title: 'No dua matches that',
    message: 'Try one word, in English or Arabic, like “sleep” or “exam”.',
  },
  noneMemorized: {
    title: 'None memorized yet',
    message: 'When you know a dua by heart, switch on Memorized and it will be kept here.',
  },
  showAll: 'Show all duas',
  missingTitle: 'This dua isn’t on your phone yet',
  missingMessage: 'It will appear when you are next online.',
  formatPreview: (transliteration: string): string => {
    const words = transliteration.split(/[,.]? /);
    return words.length > PREVIEW_WORD_COUNT
      ? `${words.slice(0, PREVIEW_WORD_COUNT).join(' ')}…`
      : transliteration;
  },
  formatMemorizedSince: (date: string): string => `Since ${date}`,
  formatHiddenWordLabel: (wordNumber: number): string => `Reveal word ${wordNumber}`,
};
