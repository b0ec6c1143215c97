import type { TranslationLanguage } from '@faseela/domain';
import type { Dua, Hadith, SeerahChapter, Surah, SurahSummary } from '../../src/api/generated';

export function createSurahSummary(id: number): SurahSummary {
  return { id, name: `Surah ${id}`, arabicName: 'الفاتحة', meaning: 'Meaning', ayahCount: 1 };
}

export function createSurah(id: number, language: TranslationLanguage = 'en'): Surah {
  const ayahs = [{ number: 1, arabic: 'بسم الله', translation: `Translation in ${language}` }];
  return { ...createSurahSummary(id), language, basmala: null, ayahs };
}

export function createDua(overrides: Partial<Dua> & Pick<Dua, 'id'>): Dua {
  return {
    position: 0,
    category: 'study',
    title: 'Before studying',
    arabic: 'رَبِّ زِدْنِي عِلْمًا',
    transliteration: 'Rabbi zidni ‘ilma',
    meaning: 'My Lord, give me more knowledge.',
    source: { collection: 'quran', number: '20:114' },
    feminine: null,
    note: null,
    ...overrides,
  };
}

export function createHadith(weekNumber: number): Hadith {
  return {
    weekNumber,
    title: `Hadith title ${weekNumber}`,
    arabic: 'إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ',
    text: `Hadith text ${weekNumber}`,
    narrator: '',
    application: 'Application',
    source: { collection: 'bukhari', number: '1' },
  };
}

export function createChapter(weekNumber: number): SeerahChapter {
  return {
    weekNumber,
    title: `Seerah title ${weekNumber}`,
    period: '',
    paragraphs: ['Paragraph'],
    question: 'Question',
  };
}
