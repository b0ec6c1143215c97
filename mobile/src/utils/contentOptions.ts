import { PRAYERS, type PracticeType } from '@faseela/domain';
import type { Content } from '../api/generated';
import { commonCopy } from '../i18n/common';
import { prayerCopy } from '../i18n/prayer';
import { contentPickerCopy } from '../i18n/programme';

export interface ContentOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  /** Matched by a search, but not shown. */
  searchText?: string;
}

export function listSurahOptions(content: Content): ContentOption<number>[] {
  return content.surahs.map(({ id, name, arabicName, meaning, ayahCount }) => ({
    value: id,
    title: name,
    subtitle: contentPickerCopy.formatSurahDetail(id, meaning, ayahCount),
    searchText: arabicName,
  }));
}

/** Returns the options of `surahIds`, in that order. */
export function selectSurahOptions(
  content: Content,
  surahIds: readonly number[],
): ContentOption<number>[] {
  const options = listSurahOptions(content);
  return surahIds.flatMap(surahId => options.filter(option => option.value === surahId));
}

/** The valid values of `refId` for a practice of `type`. The first option is always null. */
export function listReferenceOptions(
  type: PracticeType,
  weekNumber: number,
  content: Content,
): ContentOption<string | null>[] {
  switch (type) {
    case 'quran':
    case 'recite':
      return [
        { value: null, title: contentPickerCopy.anySurah },
        ...listSurahOptions(content).map(option => ({ ...option, value: String(option.value) })),
      ];
    case 'hadith':
    case 'seerah':
      return [
        {
          value: null,
          title:
            type === 'hadith' ? contentPickerCopy.currentHadith : contentPickerCopy.currentChapter,
        },
        ...Array.from({ length: weekNumber - 1 }, (_, index) => ({
          value: String(index + 1),
          title: commonCopy.formatWeek(index + 1),
        })),
      ];
    case 'prayer':
      return [
        { value: null, title: contentPickerCopy.anyPrayer },
        ...PRAYERS.map(prayer => ({ value: prayer, title: prayerCopy.names[prayer] })),
      ];
    case 'tasbih':
      return [
        { value: null, title: contentPickerCopy.anyDhikr },
        ...content.adhkar.map(({ id, title, occasion }) => ({
          value: id,
          title,
          subtitle: occasion,
        })),
      ];
    case 'dua':
      return [
        { value: null, title: contentPickerCopy.anyDua },
        ...content.duas.map(({ id, title, meaning }) => ({
          value: id,
          title,
          searchText: meaning,
        })),
      ];
    case 'sunnah':
    case 'custom':
      return [];
  }
}
