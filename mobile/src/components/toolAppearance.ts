import type { PracticeType } from '@faseela/domain';
import type { Tone } from '../theme';
import type { IconGlyph } from './Icon';

/** Spread an entry into IconTile. */
export const TOOL_APPEARANCE: Record<
  PracticeType | 'qibla' | 'calendar',
  { icon: IconGlyph; tone: Tone }
> = {
  quran: { icon: 'book-open-text', tone: 'primary' },
  recite: { icon: 'microphone', tone: 'purple' },
  prayer: { icon: 'mosque', tone: 'blue' },
  tasbih: { icon: 'tasbih', tone: 'teal' },
  dua: { icon: 'hand-heart', tone: 'pink' },
  hadith: { icon: 'scroll', tone: 'orange' },
  seerah: { icon: 'map-trifold', tone: 'accent' },
  sunnah: { icon: 'heart', tone: 'pink' },
  custom: { icon: 'plant', tone: 'primary' },
  qibla: { icon: 'compass', tone: 'teal' },
  calendar: { icon: 'moon-stars', tone: 'purple' },
};
