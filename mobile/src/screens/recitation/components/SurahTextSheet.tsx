import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { TranslatedAyah } from '../../../components/quran/TranslatedAyah';
import { Text } from '../../../components/Text';
import { useSurah } from '../../../hooks/api/useSurah';
import { quranCopy } from '../../../i18n/quran';
import { recitationCopy } from '../../../i18n/recitation';
import { TRANSLATIONS } from '../../../i18n/sources';
import { spacing } from '../../../theme';

/** Memoized, because playback renders the sheet several times a second. */
const AyahList = memo(function AyahList({ surahId }: { surahId: number }): ReactNode {
  return (
    <InlineQueryState
      query={useSurah(surahId)}
      skeletonBlocks={[140, 140]}
      errorMessage={recitationCopy.sharedTextFailed}
    >
      {({ ayahs, ayahCount, language }) => (
        <FlatList
          data={ayahs}
          keyExtractor={ayah => String(ayah.number)}
          renderItem={({ item: ayah }) => (
            <Card style={styles.ayah}>
              <Text variant="caption" color="textSecondary" align="center">
                {quranCopy.formatAyahPosition(ayah.number, ayahCount)}
              </Text>
              <TranslatedAyah ayah={ayah} language={language} />
            </Card>
          )}
          ListFooterComponent={
            <Text variant="caption" color="textSecondary" align="center">
              {TRANSLATIONS[language].translator}
            </Text>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </InlineQueryState>
  );
});

interface SurahTextSheetProps {
  surahId: number;
  /** The playback controls, which stay visible while the text scrolls. */
  footer: ReactNode;
  onClose: () => void;
}

export function SurahTextSheet({ surahId, ...sheetProps }: SurahTextSheetProps): ReactNode {
  return (
    <BottomSheet {...sheetProps} title={recitationCopy.readAlong} isScrollable={false}>
      <AyahList surahId={surahId} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingBottom: spacing.sm },
  ayah: { gap: 0 },
});
