import type { SourceCollection, TranslationLanguage } from '@faseela/domain';
import type { Source } from '../api/generated';

export const COLLECTION_NAMES: Record<SourceCollection, string> = {
  quran: 'Quran',
  bukhari: 'Sahih al-Bukhari',
  muslim: 'Sahih Muslim',
  abudawud: 'Sunan Abi Dawud',
  tirmidhi: 'Jami‘ at-Tirmidhi',
  nasai: 'Sunan an-Nasa’i',
  ibnmajah: 'Sunan Ibn Majah',
};

export const TRANSLATIONS: Record<
  TranslationLanguage,
  { languageName: string; translator: string }
> = {
  en: { languageName: 'English', translator: 'Saheeh International' },
  bn: { languageName: 'Bengali', translator: 'Muhiuddin Khan' },
  es: { languageName: 'Spanish', translator: 'Muhammad Isa García' },
  fr: { languageName: 'French', translator: 'Muhammad Hamidullah' },
  id: { languageName: 'Indonesian', translator: 'Indonesian Islamic Affairs Ministry' },
  ru: { languageName: 'Russian', translator: 'Elmir Kuliev' },
  sv: { languageName: 'Swedish', translator: 'Knut Bernström' },
  tr: { languageName: 'Turkish', translator: 'Turkish Directorate of Religious Affairs' },
  ur: { languageName: 'Urdu', translator: 'Abul A‘la Maududi' },
  zh: { languageName: 'Chinese', translator: 'Muhammad Makin' },
};

/** For example "Sahih Muslim 783" or "Quran 20:114". */
export function formatSource({ collection, number }: Source): string {
  return `${COLLECTION_NAMES[collection]} ${number}`;
}
