import { defineAccountStore } from './accountStore';

export const QURAN_TEXT_SIZES = ['small', 'medium', 'large', 'largest'] as const;
export type QuranTextSize = (typeof QURAN_TEXT_SIZES)[number];

export const readerStore = defineAccountStore<{ quranTextSize: QuranTextSize }>({
  name: 'reader',
  version: 1,
  area: 'state',
  initialState: { quranTextSize: 'medium' },
});
