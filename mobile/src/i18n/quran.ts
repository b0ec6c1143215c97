import { formatCount } from './plural';

export const quranCopy = {
  readingHint: 'Tap an ayah to see its meaning',
  revealHint: 'Say each ayah, then tap it to check',
  markRead: 'I have read this',
  readConfirmation: 'Finished',
  recite: 'Recite this surah',
  hideWords: 'Hide the words to memorise',
  showWords: 'Show the words',
  chooseSurah: 'Choose a surah',
  chooseSurahHint: 'Each week you open adds its surah here.',
  thisWeek: 'This week',
  textSize: 'Text size',
  textSizeNames: { small: 'Small', medium: 'Medium', large: 'Large', largest: 'Largest' },
  goToAyah: 'Go to ayah',
  ayahNumber: 'Ayah number',
  showAyah: 'Show ayah',
  previousAyah: 'Previous ayah',
  nextAyah: 'Next ayah',
  closeTranslation: 'Close translation',
  formatArabicTitle: (arabicName: string): string => `سورة ${arabicName}`,
  formatAyahPosition: (ayahNumber: number, ayahCount: number): string =>
    `Ayah ${ayahNumber} of ${ayahCount}`,
  formatAyahCount: (surahName: string, ayahCount: number): string =>
    `${surahName} has ${formatCount(ayahCount, 'ayah')}.`,
  formatAyahLabel: (ayahNumber: number, arabic: string): string => `Ayah ${ayahNumber}: ${arabic}`,
  formatHiddenAyahLabel: (ayahNumber: number): string => `Reveal ayah ${ayahNumber}`,
  formatSurahDetails: (meaning: string, ayahCount: number): string =>
    `${meaning} · ${formatCount(ayahCount, 'ayah')}`,
  formatPendingTranslation: (languageName: string): string =>
    `The ${languageName} translation will download when you are online.`,
};
