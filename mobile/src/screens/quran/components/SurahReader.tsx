import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { useSurah } from '../../../hooks/api/useSurah';
import { commonCopy } from '../../../i18n/common';
import { quranCopy } from '../../../i18n/quran';
import type { Programme } from '../../../utils/programme';
import { AyahNumberSheet } from './AyahNumberSheet';
import { MushafPage } from './MushafPage';
import { MushafSkeleton } from './MushafSkeleton';
import { ReaderToolbar } from './ReaderToolbar';
import { SurahPickerSheet } from './SurahPickerSheet';
import { TextSizeSheet } from './TextSizeSheet';
import { TranslationPanel } from './TranslationPanel';

/** A surah of up to this many ayahs is about one screen long. */
const MAX_SHORT_SURAH_AYAH_COUNT = 10;

type SheetName = 'textSize' | 'surahPicker' | 'ayahNumber';

interface SurahReaderProps {
  surahId: number;
  programme: Programme;
  practiceItemId: number | undefined;
  onSurahChange: (surahId: number) => void;
}

export function SurahReader({
  surahId,
  programme,
  practiceItemId,
  onSurahChange,
}: SurahReaderProps): ReactNode {
  const navigation = useNavigation();
  const surahQuery = useSurah(surahId);
  const [selectedAyahNumber, setSelectedAyahNumber] = useState<number | null>(null);
  const [isHidden, setIsHidden] = useState(false);
  const [isRead, setIsRead] = useState(false);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const summary = programme.content.surahs.find(surah => surah.id === surahId);
  const selectedAyah = surahQuery.data?.ayahs.find(ayah => ayah.number === selectedAyahNumber);
  const closeSheet = (): void => setOpenSheet(null);
  const isSurahLong = (surahQuery.data?.ayahCount ?? 0) > MAX_SHORT_SURAH_AYAH_COUNT;
  const openAyahSheet = isSurahLong ? (): void => setOpenSheet('ayahNumber') : undefined;
  const reciteButton = (
    <Button
      label={quranCopy.recite}
      icon="microphone"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Recitation', { surahId })}
    />
  );

  return (
    <Screen
      background="pathBackground"
      isScrollable={!surahQuery.data}
      header={
        <Header
          title={summary?.name ?? commonCopy.toolNames.quran}
          action={
            <IconButton
              icon="text-aa"
              label={quranCopy.textSize}
              onPress={() => setOpenSheet('textSize')}
            />
          }
        />
      }
    >
      <QueryState query={surahQuery} skeleton={<MushafSkeleton />}>
        {surah => (
          <>
            <MushafPage
              surah={surah}
              isHidden={isHidden}
              // Cleared under the sheet, so that entering the selected number scrolls to it again.
              selectedAyahNumber={openSheet === 'ayahNumber' ? null : selectedAyahNumber}
              onAyahPress={setSelectedAyahNumber}
              action={!selectedAyah && reciteButton}
            />
            {selectedAyah ? (
              <TranslationPanel
                surah={surah}
                ayah={selectedAyah}
                onAyahChange={setSelectedAyahNumber}
                onClose={() => setSelectedAyahNumber(null)}
                onGoToAyah={openAyahSheet}
                action={reciteButton}
              />
            ) : (
              <ReaderToolbar
                surahId={surahId}
                practiceItemId={practiceItemId}
                isHidden={isHidden}
                isRead={isRead}
                onHiddenChange={setIsHidden}
                onRead={() => setIsRead(true)}
                onGoToAyah={openAyahSheet}
                onOpenPicker={() => setOpenSheet('surahPicker')}
              />
            )}
          </>
        )}
      </QueryState>
      {!surahQuery.data && surahQuery.error && (
        <TextButton label={quranCopy.chooseSurah} onPress={() => setOpenSheet('surahPicker')} />
      )}
      {openSheet === 'textSize' && (
        <TextSizeSheet
          sampleText={quranCopy.formatArabicTitle(summary?.arabicName ?? '')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'ayahNumber' && surahQuery.data && (
        <AyahNumberSheet
          surah={surahQuery.data}
          onSelect={setSelectedAyahNumber}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'surahPicker' && (
        <SurahPickerSheet
          programme={programme}
          selectedSurahId={surahId}
          onSelect={onSurahChange}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
