import { useNavigation } from '@react-navigation/native';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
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
import { MushafPage } from './MushafPage';
import { MushafSkeleton } from './MushafSkeleton';
import { ReaderToolbar } from './ReaderToolbar';
import { SurahPickerSheet } from './SurahPickerSheet';
import { TextSizeSheet } from './TextSizeSheet';
import { TranslationPanel } from './TranslationPanel';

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
  const [openSheet, setOpenSheet] = useState<'textSize' | 'surahPicker' | null>(null);
  const summary = programme.content.surahs.find(surah => surah.id === surahId);
  const selectedAyah = surahQuery.data?.ayahs.find(ayah => ayah.number === selectedAyahNumber);
  const closeSheet = (): void => setOpenSheet(null);
  const reciteButton = (
    <Button
      label={quranCopy.recite}
      icon={MicrophoneIcon}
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
              icon={TextAaIcon}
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
              selectedAyahNumber={selectedAyahNumber}
              onAyahPress={setSelectedAyahNumber}
              action={!selectedAyah && reciteButton}
            />
            {selectedAyah ? (
              <TranslationPanel
                surah={surah}
                ayah={selectedAyah}
                onAyahChange={setSelectedAyahNumber}
                onClose={() => setSelectedAyahNumber(null)}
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
