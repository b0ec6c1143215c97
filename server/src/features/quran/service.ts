import surahIndex from 'quran-json/dist/chapters/en/index.json' with { type: 'json' };
import type { SurahSummary } from './schemas';

export function listSurahs(): SurahSummary[] {
  return surahIndex.map(surah => ({
    id: surah.id,
    name: surah.transliteration,
    arabicName: surah.name,
    meaning: surah.translation,
    ayahCount: surah.total_verses,
  }));
}
