import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Ayah, Surah } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { FadeIn } from '../../../components/FadeIn';
import { IconButton } from '../../../components/IconButton';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { quranCopy } from '../../../i18n/quran';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { TranslationText } from './TranslationText';

interface TranslationPanelProps {
  surah: Surah;
  ayah: Ayah;
  onAyahChange: (ayahNumber: number) => void;
  onGoToAyah: (() => void) | undefined;
  onClose: () => void;
  /** Stands between the previous and next buttons, unless large text needs the room. */
  action: ReactNode;
}

/** Not a modal: the page above it stays readable and its ayahs stay pressable. */
export function TranslationPanel({
  surah,
  ayah,
  onAyahChange,
  onGoToAyah,
  onClose,
  action,
}: TranslationPanelProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  useBackHandler(onClose);
  return (
    <FadeIn style={styles.panel}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.position}>
          <Chip label={quranCopy.formatAyahPosition(ayah.number, surah.ayahCount)} tone="accent" />
        </View>
        {onGoToAyah && (
          <IconButton icon="magnifying-glass" label={quranCopy.goToAyah} onPress={onGoToAyah} />
        )}
        <IconButton icon="x" label={quranCopy.closeTranslation} onPress={onClose} />
      </View>
      <ScrollView key={ayah.number} persistentScrollbar contentContainerStyle={styles.translation}>
        <TranslationText text={ayah.translation} language={surah.language} />
      </ScrollView>
      <View style={styles.row}>
        <IconButton
          icon="caret-left"
          label={quranCopy.previousAyah}
          disabled={ayah.number === 1}
          onPress={() => onAyahChange(ayah.number - 1)}
        />
        <View style={styles.action}>{!isTextLarge && action}</View>
        <IconButton
          icon="caret-right"
          label={quranCopy.nextAyah}
          disabled={ayah.number === surah.ayahCount}
          onPress={() => onAyahChange(ayah.number + 1)}
        />
      </View>
    </FadeIn>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    maxHeight: '50%',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 20px -10px ${colors.backdrop}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  header: { paddingLeft: spacing.lg, paddingBottom: 0 },
  position: { flex: 1, alignItems: 'flex-start' },
  translation: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  action: { flex: 1 },
}));
