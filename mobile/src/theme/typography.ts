import type { TextStyle } from 'react-native';

// One family per weight: with fontWeight, Android falls back to the system font.
export const fonts = {
  body: 'Nunito_600SemiBold',
  heading: 'Nunito_800ExtraBold',
  quran: 'AmiriQuran_400Regular',
  arabic: 'NotoNaskhArabic_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: fonts.body, fontSize: 17, lineHeight: 28 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fonts.heading, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.heading,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
