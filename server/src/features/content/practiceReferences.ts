import { PRAYERS, SURAH_COUNT } from '@faseela/domain';
import type { PracticeItem } from './schemas';

interface ReferenceTargets {
  weekNumber: number;
  duaIds: readonly string[];
  dhikrIds: readonly string[];
}

function isIntegerUpTo(refId: string, maxValue: number): boolean {
  return /^[1-9]\d*$/.test(refId) && Number(refId) <= maxValue;
}

/** A null refId is always valid: the practice then opens its tool at the default item. */
export function hasValidReference(
  { type, refId }: Pick<PracticeItem, 'type' | 'refId'>,
  targets: ReferenceTargets,
): boolean {
  if (refId === null) {
    return true;
  }
  switch (type) {
    case 'quran':
    case 'recite':
      return isIntegerUpTo(refId, SURAH_COUNT);
    case 'hadith':
    case 'seerah':
      return isIntegerUpTo(refId, targets.weekNumber);
    case 'prayer':
      return PRAYERS.some(prayer => prayer === refId);
    case 'dua':
      return targets.duaIds.includes(refId);
    case 'tasbih':
      return targets.dhikrIds.includes(refId);
    case 'sunnah':
    case 'custom':
      return false;
  }
}
