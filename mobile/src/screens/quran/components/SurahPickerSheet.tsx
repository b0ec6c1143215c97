import type { ReactNode } from 'react';
import { StarShape } from '../../../components/art/StarShape';
import { BottomSheet } from '../../../components/BottomSheet';
import { OptionCard } from '../../../components/OptionCard';
import { OptionGroup } from '../../../components/OptionGroup';
import { Text } from '../../../components/Text';
import { commonCopy } from '../../../i18n/common';
import { quranCopy } from '../../../i18n/quran';
import { useTheme } from '../../../theme';
import type { Programme } from '../../../utils/programme';
import { listScheduledSurahs } from '../../../utils/surahSchedule';

interface SurahPickerSheetProps {
  programme: Programme;
  selectedSurahId: number;
  onSelect: (surahId: number) => void;
  onClose: () => void;
}

export function SurahPickerSheet({
  programme: { content, currentWeek },
  selectedSurahId,
  onSelect,
  onClose,
}: SurahPickerSheetProps): ReactNode {
  const { colors } = useTheme();
  const surahs = listScheduledSurahs(content, currentWeek.number).reverse();

  function selectSurah(surahId: number): void {
    onClose();
    onSelect(surahId);
  }

  return (
    <BottomSheet title={quranCopy.chooseSurah} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        {quranCopy.chooseSurahHint}
      </Text>
      <OptionGroup label={quranCopy.chooseSurah}>
        {surahs.map(({ id, name, meaning, ayahCount, weekNumber }) => (
          <OptionCard
            key={id}
            overline={
              currentWeek.surahIds.includes(id)
                ? quranCopy.thisWeek
                : commonCopy.formatWeek(weekNumber)
            }
            title={name}
            subtitle={quranCopy.formatSurahDetails(meaning, ayahCount)}
            leading={
              <StarShape size={46} color={colors.accent}>
                <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1.2}>
                  {id}
                </Text>
              </StarShape>
            }
            isSelected={id === selectedSurahId}
            onPress={() => selectSurah(id)}
          />
        ))}
      </OptionGroup>
    </BottomSheet>
  );
}
