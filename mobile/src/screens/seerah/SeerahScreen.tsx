import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { usePracticeState } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { commonCopy } from '../../i18n/common';
import { seerahCopy } from '../../i18n/seerah';
import type { ScreenProps } from '../../navigation/types';
import type { Programme } from '../../utils/programme';
import { buildSeerahTimeline } from '../../utils/seerahChapters';
import { SeerahSummary } from './components/SeerahSummary';
import { TimelineRow } from './components/TimelineRow';

export function SeerahScreen({ navigation }: ScreenProps<'Seerah'>): ReactNode {
  const programmeQuery = useProgramme();
  const seerahReads = usePracticeState(state => state.seerahReads);
  const currentWeekNumber = programmeQuery.data?.currentWeek.number;
  const openChapter = (weekNumber: number): void =>
    navigation.navigate('SeerahChapter', { weekNumber });

  function renderTimeline({ content, currentWeek }: Programme): ReactNode {
    const timeline = buildSeerahTimeline(content.seerahChapters, seerahReads, currentWeek.number);
    return (
      <>
        <SeerahSummary readCount={seerahReads.length} chapterCount={timeline.length} />
        <View>
          {timeline.map(entry => (
            <TimelineRow key={entry.weekNumber} entry={entry} onOpen={openChapter} />
          ))}
        </View>
      </>
    );
  }

  return (
    <Screen
      header={<Header title={commonCopy.toolNames.seerah} />}
      footer={
        currentWeekNumber !== undefined && (
          <Button
            label={seerahCopy.formatReadChapter(currentWeekNumber)}
            onPress={() => openChapter(currentWeekNumber)}
          />
        )
      }
      onRefresh={programmeQuery.refetch}
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[170, 84, 84, 84]} />}>
        {renderTimeline}
      </QueryState>
    </Screen>
  );
}
