import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompletionButton } from '../../../components/CompletionButton';
import { HideWordsButton } from '../../../components/HideWordsButton';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { quranCopy } from '../../../i18n/quran';
import { spacing } from '../../../theme';

interface ReaderToolbarProps {
  surahId: number;
  practiceItemId: number | undefined;
  isHidden: boolean;
  isRead: boolean;
  onHiddenChange: (isHidden: boolean) => void;
  onRead: () => void;
  onGoToAyah: (() => void) | undefined;
  onOpenPicker: () => void;
}

export function ReaderToolbar({
  surahId,
  practiceItemId,
  isHidden,
  isRead,
  onHiddenChange,
  onRead,
  onGoToAyah,
  onOpenPicker,
}: ReaderToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <View style={styles.hintRow}>
        <Text variant="caption" color="textSecondary" align="center">
          {isHidden ? quranCopy.revealHint : quranCopy.readingHint}
        </Text>
        {onGoToAyah && <TextButton label={quranCopy.goToAyah} onPress={onGoToAyah} />}
      </View>
      <View style={styles.controls}>
        <IconButton icon="list-bullets" label={quranCopy.chooseSurah} onPress={onOpenPicker} />
        <View style={styles.completion}>
          <CompletionButton
            label={quranCopy.markRead}
            confirmation={quranCopy.readConfirmation}
            hasIcon={false}
            result={{ type: 'quran', surahId }}
            practiceItemId={practiceItemId}
            isRecorded={isRead}
            onRecord={onRead}
          />
        </View>
        <HideWordsButton isHidden={isHidden} onChange={onHiddenChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  hintRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  completion: { flex: 1 },
});
