import type { TranslationLanguage } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ayah } from '../../api/generated';
import { spacing } from '../../theme';
import { AyahTranslation } from './AyahTranslation';
import { QuranText } from './QuranText';

interface TranslatedAyahProps {
  ayah: Ayah;
  language: TranslationLanguage;
}

export function TranslatedAyah({ ayah, language }: TranslatedAyahProps): ReactNode {
  return (
    <View style={styles.ayah}>
      <QuranText fontSize={22}>{ayah.arabic}</QuranText>
      <AyahTranslation text={ayah.translation} language={language} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  ayah: { gap: spacing.xs },
});
