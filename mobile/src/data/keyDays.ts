export interface KeyDay {
  hijriMonth: number;
  hijriDay: number;
  /** Set for a period of several days. 30 also ends a month of 29 days. */
  lastHijriDay?: number;
  name: string;
  description: string;
}

/** In calendar order. */
export const KEY_DAYS: readonly KeyDay[] = [
  {
    hijriMonth: 1,
    hijriDay: 1,
    name: 'Islamic New Year',
    description: 'The years are counted from the Hijrah, the move from Makkah to Madinah.',
  },
  {
    hijriMonth: 1,
    hijriDay: 10,
    name: 'Ashura',
    description: 'Muslims remember the rescue of Musa and his people, and Husayn at Karbala.',
  },
  {
    hijriMonth: 3,
    hijriDay: 12,
    name: 'Mawlid',
    description: 'Many Muslims remember the birth of the Prophet on this day.',
  },
  {
    hijriMonth: 7,
    hijriDay: 27,
    name: 'Isra and Mi‘raj',
    description: 'Many remember the night journey, when the five prayers were given.',
  },
  {
    hijriMonth: 8,
    hijriDay: 15,
    name: 'Mid-Sha‘ban',
    description: 'Ramadan is about two weeks away, so this is a good time to get ready.',
  },
  {
    hijriMonth: 9,
    hijriDay: 1,
    lastHijriDay: 30,
    name: 'Ramadan',
    description: 'The month of fasting, in which the Quran was first sent down.',
  },
  {
    hijriMonth: 9,
    hijriDay: 21,
    lastHijriDay: 30,
    name: 'Last ten nights',
    description: 'Laylat al-Qadr is among them. Each night begins at Maghrib the day before.',
  },
  {
    hijriMonth: 10,
    hijriDay: 1,
    name: 'Eid al-Fitr',
    description: 'A day of prayer, charity and celebration at the end of Ramadan.',
  },
  {
    hijriMonth: 12,
    hijriDay: 1,
    lastHijriDay: 10,
    name: 'The best ten days',
    description: 'Good deeds are especially loved in the first ten days of Dhul-Hijjah.',
  },
  {
    hijriMonth: 12,
    hijriDay: 9,
    name: 'Day of Arafah',
    description: 'The pilgrims stand at Arafah, and Muslims everywhere make dua.',
  },
  {
    hijriMonth: 12,
    hijriDay: 10,
    name: 'Eid al-Adha',
    description: 'The festival that remembers Ibrahim’s trust in Allah.',
  },
  {
    hijriMonth: 12,
    hijriDay: 11,
    lastHijriDay: 13,
    name: 'Days of Tashriq',
    description: 'Eid carries on, with shared meals and remembrance of Allah.',
  },
];
