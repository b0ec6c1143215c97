import type { TranslationLanguage } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ayah } from '../../api/generated';
import { spacing } from '../../theme';
import { ArabicText } from '../ArabicText';
import { Text } from '../Text';
import { QuranText } from './QuranText';

interface TranslatedAyahProps {
  ayah: Ayah;
  language: TranslationLanguage;
}

export function TranslatedAyah({ ayah, language }: TranslatedAyahProps): ReactNode {
  return (
    <View style={styles.ayah}>
      <QuranText fontSize={22}>{ayah.arabic}</QuranText>
      {language === 'ur' ? (
        <ArabicText accessibilityLanguage={language} fontSize={19} align="center">
          {ayah.translation}
        </ArabicText>
      ) : (
        <Text accessibilityLanguage={language} align="center">
          {ayah.translation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ayah: { gap: spacing.xs },
});
