import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { fonts } from './typography';

export const fontFiles = {
  [fonts.body]: Nunito_600SemiBold,
  [fonts.heading]: Nunito_800ExtraBold,
  [fonts.quran]: AmiriQuran_400Regular,
  [fonts.arabic]: NotoNaskhArabic_400Regular,
};
