export interface Credit {
  title: string;
  subtitle: string;
  url?: string;
}

const SIL_LICENCE = 'SIL Open Font License 1.1';

export const creditsCopy = {
  title: 'Credits',
  intro: { title: 'With thanks', message: 'Faseela grows from other people’s generous work.' },
  modelWritten:
    'The lessons, the seerah chapters and the English of the hadith, duas and adhkar were written by an AI model, and are waiting for a teacher to read them. If something seems wrong, ask a teacher you trust.',
  quranSection: 'Quran',
  quran: [
    {
      title: 'The Noble Qur’an Encyclopedia',
      subtitle: 'The Uthmani text, and the Indonesian and Chinese translations',
      url: 'https://quranenc.com',
    },
    {
      title: 'Tanzil',
      subtitle: 'The other translations, from tanzil.net',
      url: 'https://tanzil.net',
    },
    {
      title: 'quran-json',
      subtitle:
        'Collected by Risan Bagja Pradana, CC BY-SA 4.0. Some marks are re-encoded for our font.',
      url: 'https://github.com/risan/quran-json',
    },
  ] satisfies Credit[],
  translatorsSection: 'Quran translators',
  hadithSection: 'Hadith, duas and adhkar',
  hadithTitle: 'The Arabic is quoted from',
  calculationsSection: 'Times, dates and places',
  calculations: [
    {
      title: 'Adhan',
      subtitle: 'Prayer times and the qibla. Batoul Apps, MIT License',
      url: 'https://github.com/batoulapps/adhan-js',
    },
    {
      title: 'Umm al-Qura calendar',
      subtitle: 'The table in hijri-converter, by Tabby after Mohammed H Alshehri, MIT License',
      url: 'https://github.com/mhalshehri/hijri-converter',
    },
    {
      title: 'World Magnetic Model',
      subtitle: 'True north, from NOAA through geomagnetism, Apache License 2.0',
      url: 'https://www.ngdc.noaa.gov/geomag/WMM/',
    },
    {
      title: 'GeoNames',
      subtitle: 'A selection of its cities, CC BY 4.0',
      url: 'https://www.geonames.org',
    },
  ] satisfies Credit[],
  designSection: 'Fonts and icons',
  design: [
    {
      title: 'Amiri Quran',
      subtitle: `The Amiri Quran Project Authors, ${SIL_LICENCE}`,
      url: 'https://github.com/aliftype/amiri',
    },
    {
      title: 'Noto Naskh Arabic',
      subtitle: `The Noto Project Authors, ${SIL_LICENCE}`,
      url: 'https://github.com/notofonts/arabic',
    },
    {
      title: 'Nunito',
      subtitle: `The Nunito Project Authors, ${SIL_LICENCE}`,
      url: 'https://github.com/googlefonts/nunito',
    },
    {
      title: 'Phosphor Icons',
      subtitle: 'MIT License',
      url: 'https://phosphoricons.com',
    },
  ] satisfies Credit[],
};
