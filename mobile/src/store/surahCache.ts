import { TRANSLATION_LANGUAGES, type TranslationLanguage } from '@faseela/domain';
import type { Account } from '../account/account';
import { getSurah, type Surah } from '../api/generated';

/** The key omits the language, so a translation stays readable until another one replaces it. */
function getSurahKey(surahId: number): string {
  return `surah:${surahId}`;
}

function isCompleteSurah({ language, ayahCount, ayahs }: Surah): boolean {
  return (
    TRANSLATION_LANGUAGES.includes(language) &&
    ayahs.length === ayahCount &&
    ayahs.every(ayah => typeof ayah.arabic === 'string' && typeof ayah.translation === 'string')
  );
}

/** Returns null for an entry that is absent, unreadable or corrupt. */
export async function readCachedSurah(
  { storage }: Account,
  surahId: number,
): Promise<Surah | null> {
  try {
    const surah = JSON.parse((await storage.cache.getItem(getSurahKey(surahId))) ?? '') as Surah;
    return surah.id === surahId && isCompleteSurah(surah) ? surah : null;
  } catch {
    return null;
  }
}

export async function downloadSurah(
  { client, storage }: Account,
  surahId: number,
  language: TranslationLanguage,
  signal: AbortSignal,
): Promise<Surah> {
  const { data: surah } = await getSurah({ client, path: { surahId }, query: { language } });
  // After `signal` aborts, `language` may be outdated and must not replace a newer entry.
  if (!signal.aborted) {
    // A write fails when the storage is full, which must not prevent reading online.
    await Promise.allSettled([storage.cache.setItem(getSurahKey(surahId), JSON.stringify(surah))]);
  }
  return surah;
}

/** Downloads one surah at a time, and stops at the first failure or when `signal` aborts. */
export async function downloadMissingSurahs(
  account: Account,
  surahIds: readonly number[],
  language: TranslationLanguage,
  signal: AbortSignal,
): Promise<void> {
  for (const surahId of surahIds) {
    const cachedSurah = await readCachedSurah(account, surahId);
    if (signal.aborted) {
      return;
    }
    if (cachedSurah?.language !== language) {
      await downloadSurah(account, surahId, language, signal);
    }
  }
}
