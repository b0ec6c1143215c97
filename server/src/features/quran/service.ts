import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { TranslationLanguage } from '@faseela/domain';
import surahIndex from 'quran-json/dist/chapters/en/index.json' with { type: 'json' };
import { ApiError } from '../../http/apiError';
import type { Surah, SurahSummary } from './schemas';
import { convertQuranEncoding } from './textEncoding';

/** The basmala is ayah 1 of Al-Fatihah, and At-Tawbah has none. */
const SURAH_IDS_WITHOUT_BASMALA_HEADING = [1, 9];

const require = createRequire(import.meta.url);

interface ChapterFile {
  verses: { id: number; text: string; translation: string }[];
}

export function listSurahs(): SurahSummary[] {
  return surahIndex.map(surah => ({
    id: surah.id,
    name: surah.transliteration,
    arabicName: surah.name,
    meaning: surah.translation,
    ayahCount: surah.total_verses,
  }));
}

async function readAyahs(surahId: number, language: TranslationLanguage): Promise<Surah['ayahs']> {
  const filePath = require.resolve(`quran-json/dist/chapters/${language}/${surahId}.json`);
  const { verses } = JSON.parse(await readFile(filePath, 'utf8')) as ChapterFile;
  return verses.map(({ id, text, translation }) => ({
    number: id,
    arabic: convertQuranEncoding(text),
    translation,
  }));
}

async function readBasmalaHeading(surahId: number): Promise<string | null> {
  if (SURAH_IDS_WITHOUT_BASMALA_HEADING.includes(surahId)) {
    return null;
  }
  const [firstAyah] = await readAyahs(1, 'en');
  return firstAyah?.arabic ?? null;
}

export async function readSurah(surahId: number, language: TranslationLanguage): Promise<Surah> {
  const summary = listSurahs().find(surah => surah.id === surahId);
  if (!summary) {
    throw new ApiError('not_found', `No surah has surahId ${surahId}`);
  }
  const [basmala, ayahs] = await Promise.all([
    readBasmalaHeading(surahId),
    readAyahs(surahId, language),
  ]);
  return { ...summary, language, basmala, ayahs };
}
