import { countDaysBetween } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { calendarCopy } from '../../../i18n/calendar';
import { practiseCopy } from '../../../i18n/practise';
import { weekCopy } from '../../../i18n/week';
import { isDhikrDone } from '../../../utils/dhikrProgress';
import { findNextKeyDay } from '../../../utils/keyDayDates';
import type { Programme } from '../../../utils/programme';
import { usePrayerTileStatus } from '../../prayer/usePrayerTileStatus';
import { useQiblaTileStatus } from '../../qibla/useQiblaTileStatus';
import { useRecitationTileStatus } from '../../recitation/useRecitationTileStatus';
import { styles } from '../PractiseScreen.styles';
import { ToolTile } from './ToolTile';

export function ToolGrid({
  programme: { content, currentWeek },
}: {
  programme: Programme;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { hijriOffset } = useUser();
  const recitationStatus = useRecitationTileStatus();
  const prayerStatus = usePrayerTileStatus();
  const qiblaStatus = useQiblaTileStatus();
  const doneDhikrCount = usePracticeState(
    state => content.adhkar.filter(dhikr => isDhikrDone(state, dhikr, today)).length,
  );
  const nextDhikrId = usePracticeState(
    state => content.adhkar.find(dhikr => !isDhikrDone(state, dhikr, today))?.id,
  );
  const memorizedCount = usePracticeState(
    state => state.duaStates.filter(dua => dua.memorizedOn).length,
  );
  const isHadithPractised = usePracticeState(state =>
    state.hadithPractices.some(entry => entry.weekNumber === currentWeek.number),
  );
  const isChapterRead = usePracticeState(state =>
    state.seerahReads.some(entry => entry.weekNumber === currentWeek.number),
  );
  const sunnahCount = usePracticeState(
    state => state.sunnahTaps.filter(tap => tap.date === today).length,
  );
  const surahName = content.surahs.find(surah => surah.id === currentWeek.surahIds[0])?.name ?? '';
  const nextKeyDay = findNextKeyDay(today, hijriOffset);
  const calendarStatus = nextKeyDay
    ? calendarCopy.formatCountdown(
        nextKeyDay.keyDay.name,
        countDaysBetween(today, nextKeyDay.startDate),
      )
    : '';

  return (
    <View style={styles.grid}>
      <ToolTile tool="quran" status={surahName} onPress={() => navigation.navigate('Quran', {})} />
      <ToolTile
        tool="recite"
        status={recitationStatus}
        onPress={() => navigation.navigate('RecitationSurahs')}
      />
      <ToolTile
        tool="prayer"
        status={prayerStatus}
        onPress={() => navigation.navigate('Prayer', {})}
      />
      <ToolTile
        tool="tasbih"
        status={weekCopy.formatDoneCount(doneDhikrCount, content.adhkar.length)}
        onPress={() => navigation.navigate('Tasbih', { dhikrId: nextDhikrId })}
      />
      <ToolTile
        tool="dua"
        status={
          memorizedCount > 0
            ? practiseCopy.formatMemorized(memorizedCount)
            : practiseCopy.formatDuaCount(content.duas.length)
        }
        onPress={() => navigation.navigate('Duas', {})}
      />
      <ToolTile
        tool="hadith"
        status={isHadithPractised ? practiseCopy.hadithPractised : practiseCopy.hadithNew}
        onPress={() => navigation.navigate('Hadith', {})}
      />
      <ToolTile
        tool="seerah"
        status={practiseCopy.formatChapter(currentWeek.number, isChapterRead)}
        onPress={() => navigation.navigate('Seerah')}
      />
      <ToolTile
        tool="sunnah"
        status={practiseCopy.formatSunnahCount(sunnahCount)}
        onPress={() => navigation.navigate('Sunnah', {})}
      />
      <ToolTile tool="qibla" status={qiblaStatus} onPress={() => navigation.navigate('Qibla')} />
      <ToolTile
        tool="calendar"
        status={calendarStatus}
        onPress={() => navigation.navigate('Calendar')}
      />
    </View>
  );
}
