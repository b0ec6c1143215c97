import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hadith } from '../../../api/generated';
import { ArabicText } from '../../../components/ArabicText';
import { StarShape } from '../../../components/art/StarShape';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ReflectionCard } from '../../../components/ReflectionCard';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { commonCopy } from '../../../i18n/common';
import { hadithCopy } from '../../../i18n/hadith';
import { formatSource } from '../../../i18n/sources';
import { spacing, useTheme } from '../../../theme';

/** About five lines. Longer text is easier to read when it is left-aligned. */
const MAX_CENTERED_TEXT_LENGTH = 180;

export function HadithCard({ hadith }: { hadith: Hadith }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Card tone="orange" style={styles.card}>
        <StarShape size={150} color={colors.orange} style={[styles.ornament, styles.topOrnament]} />
        <StarShape
          size={110}
          color={colors.orange}
          style={[styles.ornament, styles.bottomOrnament]}
        />
        <View style={styles.heading}>
          <StarShape size={52} color={colors.orange}>
            <Icon glyph={TOOL_APPEARANCE.hadith.icon} size={22} color="orangeContainer" />
          </StarShape>
          <Text variant="label" color="orange">
            {commonCopy.formatWeek(hadith.weekNumber)}
          </Text>
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {hadith.title}
          </Text>
        </View>
        <ArabicText fontSize={24}>{hadith.arabic}</ArabicText>
        <Text
          variant="reading"
          align={hadith.text.length > MAX_CENTERED_TEXT_LENGTH ? 'left' : 'center'}
        >
          {hadith.text}
        </Text>
        <View>
          {hadith.narrator !== '' && (
            <Text variant="caption" color="textSecondary" align="center">
              {hadithCopy.formatNarrator(hadith.narrator)}
            </Text>
          )}
          <Text variant="captionStrong" color="orange" align="center">
            {formatSource(hadith.source)}
          </Text>
        </View>
      </Card>
      <ReflectionCard title={hadithCopy.application} text={hadith.application} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { padding: spacing.gutter, overflow: 'hidden' },
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { alignSelf: 'stretch' },
  ornament: { position: 'absolute', opacity: 0.07 },
  topOrnament: { top: -50, right: -50 },
  bottomOrnament: { bottom: -48, left: -44 },
});
