import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dhikr } from '../../../api/generated';
import { ArabicText } from '../../../components/ArabicText';
import { Text } from '../../../components/Text';
import { formatSource } from '../../../i18n/sources';

/** A transliteration up to this length fits one line as a heading. */
const MAX_SHORT_LENGTH = 26;

export function DhikrText({ dhikr }: { dhikr: Dhikr }): ReactNode {
  const isShort = dhikr.transliteration.length <= MAX_SHORT_LENGTH;
  return (
    <View style={styles.text}>
      <ArabicText fontSize={isShort ? 36 : 21}>{dhikr.arabic}</ArabicText>
      <Text variant={isShort ? 'heading' : 'captionStrong'} align="center">
        {dhikr.transliteration}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {dhikr.meaning}
      </Text>
      <Text variant="badge" color="teal" align="center">
        {formatSource(dhikr.source)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
});
