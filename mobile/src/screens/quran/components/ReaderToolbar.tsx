import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Surah } from '../../../api/generated';
import { CompletionButton } from '../../../components/CompletionButton';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { quranCopy } from '../../../i18n/quran';
import { spacing } from '../../../theme';

interface ReaderToolbarProps {
  /** Undefined until the surah has loaded; only the picker is then offered. */
  surah: Surah | undefined;
  practiceItemId: number | undefined;
  isHidden: boolean;
  isRead: boolean;
  onHiddenChange: (isHidden: boolean) => void;
  onRead: () => void;
  onOpenPicker: () => void;
}

export function ReaderToolbar({
  surah,
  practiceItemId,
  isHidden,
  isRead,
  onHiddenChange,
  onRead,
  onOpenPicker,
}: ReaderToolbarProps): ReactNode {
  if (!surah) {
    return <TextButton label={quranCopy.chooseSurah} onPress={onOpenPicker} />;
  }
  return (
    <View style={styles.toolbar}>
      <Text variant="caption" color="textSecondary" align="center">
        {isHidden ? quranCopy.memoriseHint : quranCopy.readingHint}
      </Text>
      <View style={styles.controls}>
        <IconButton icon={ListBulletsIcon} label={quranCopy.chooseSurah} onPress={onOpenPicker} />
        <View style={styles.completion}>
          <CompletionButton
            label={quranCopy.markRead}
            confirmation={quranCopy.readConfirmation}
            hasIcon={false}
            result={{ type: 'quran', surahId: surah.id }}
            practiceItemId={practiceItemId}
            isRecorded={isRead}
            onRecord={onRead}
          />
        </View>
        <IconButton
          icon={isHidden ? EyeIcon : EyeSlashIcon}
          label={isHidden ? quranCopy.showWords : quranCopy.hideWords}
          onPress={() => onHiddenChange(!isHidden)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  completion: { flex: 1 },
});
