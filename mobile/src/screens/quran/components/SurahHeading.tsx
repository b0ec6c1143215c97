import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarShape } from '../../../components/art/StarShape';
import { QuranText } from '../../../components/quran/QuranText';
import { quranCopy } from '../../../i18n/quran';
import { lightColors, radii, spacing } from '../../../theme';

function Rosette(): ReactNode {
  return (
    <StarShape size={24} color={lightColors.accent}>
      <View style={styles.rosetteCentre} />
    </StarShape>
  );
}

/** Green and gold in both themes. */
export function SurahHeading({ arabicName }: { arabicName: string }): ReactNode {
  return (
    <View style={styles.banner}>
      <View style={styles.outline}>
        <Rosette />
        <QuranText role="heading" fontSize={21} style={styles.title}>
          {quranCopy.formatArabicTitle(arabicName)}
        </QuranText>
        <Rosette />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: lightColors.primary,
  },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: lightColors.accent,
  },
  // The title has no marks, so the space that the line reserves above it is removed.
  title: { flex: 1, marginTop: -spacing.md, color: lightColors.onPrimary },
  rosetteCentre: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: lightColors.primary,
  },
});
