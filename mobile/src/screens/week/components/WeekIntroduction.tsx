import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Week } from '../../../api/generated';
import { GateArt } from '../../../components/art/GateArt';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { spacing, useWidthScale } from '../../../theme';

export function WeekIntroduction({ week }: { week: Week }): ReactNode {
  const widthScale = useWidthScale();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.introduction}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {week.title}
        </Text>
        {!isTextLarge && <GateArt width={64 * widthScale} />}
      </View>
      <Text variant="caption" color="textSecondary">
        {week.introduction}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  title: { flex: 1 },
});
