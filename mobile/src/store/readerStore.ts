import { defineAccountStore } from './accountStore';

export const QURAN_TEXT_SIZES = ['small', 'medium', 'large', 'largest'] as const;
export type QuranTextSize = (typeof QURAN_TEXT_SIZES)[number];

export const QURAN_FONT_SIZES: Record<QuranTextSize, number> = {
  small: 22,
  medium: 27,
  large: 34,
  largest: 42,
};

export const readerStore = defineAccountStore<{ quranTextSize: QuranTextSize }>({
  name: 'reader',
  version: 1,
  area: 'state',
  initialState: { quranTextSize: 'medium' },
});
