import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Recording, SurahSummary } from '../../../api/generated';
import { ArabicText } from '../../../components/ArabicText';
import { StarShape } from '../../../components/art/StarShape';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { recitationCopy } from '../../../i18n/recitation';
import { uploadQueueStore } from '../../../sync/uploadQueueStore';
import { useTheme } from '../../../theme';

interface SurahSectionProps {
  title: string;
  surahs: SurahSummary[];
  recordings: Recording[];
}

export function SurahSection({ title, surahs, recordings }: SurahSectionProps): ReactNode {
  return (
    <>
      {surahs.length > 0 && <SectionHeader title={title} />}
      {surahs.map(surah => (
        <SurahRow
          key={surah.id}
          surah={surah}
          recordingCount={recordings.filter(({ surahId }) => surahId === surah.id).length}
        />
      ))}
    </>
  );
}

interface SurahRowProps {
  surah: SurahSummary;
  recordingCount: number;
}

function SurahRow({ surah, recordingCount }: SurahRowProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasDraft = uploadQueueStore.useSelector(state =>
    state.drafts.some(({ surahId }) => surahId === surah.id),
  );
  const isRecorded = recordingCount > 0;
  return (
    <ListRow
      variant="card"
      title={surah.name}
      subtitle={
        hasDraft
          ? recitationCopy.draftWaiting
          : recitationCopy.formatSurahStatus(surah.ayahCount, recordingCount)
      }
      leading={
        <StarShape size={46} color={isRecorded ? colors.purple : colors.purpleContainer}>
          <Text
            variant="badge"
            color={isRecorded ? 'onPrimary' : 'purple'}
            maxFontSizeMultiplier={1.2}
          >
            {surah.id}
          </Text>
        </StarShape>
      }
      trailing={
        <ArabicText fontSize={20} color="purple" maxFontSizeMultiplier={1.2}>
          {surah.arabicName}
        </ArabicText>
      }
      onPress={() => navigation.navigate('Recitation', { surahId: surah.id })}
    />
  );
}
