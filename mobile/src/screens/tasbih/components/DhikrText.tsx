import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Dhikr } from '../../../api/generated';
import { ArabicText } from '../../../components/ArabicText';
import { Text } from '../../../components/Text';
import { formatSource } from '../../../i18n/sources';
import { spacing } from '../../../theme';

export function DhikrText({ dhikr, isShort }: { dhikr: Dhikr; isShort: boolean }): ReactNode {
  return (
    <View style={{ gap: isShort ? 2 : spacing.xs }}>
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
