import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen, screenContentStyle } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { usePracticeState } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { commonCopy } from '../../i18n/common';
import { seerahCopy } from '../../i18n/seerah';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import type { Programme } from '../../utils/programme';
import { buildSeerahTimeline } from '../../utils/seerahChapters';
import { SeerahSummary } from './components/SeerahSummary';
import { TimelineRow } from './components/TimelineRow';

/** One screenful. Each row draws a scene, so the rest are rendered after the first paint. */
const INITIAL_ROW_COUNT = 6;

export function SeerahScreen({ navigation }: ScreenProps<'Seerah'>): ReactNode {
  const programmeQuery = useProgramme();
  const refreshControl = useRefreshControl(programmeQuery.refetch);
  const seerahReads = usePracticeState(state => state.seerahReads);
  const currentWeekNumber = programmeQuery.data?.currentWeek.number;
  const openChapter = (weekNumber: number): void =>
    navigation.navigate('SeerahChapter', { weekNumber });

  function renderTimeline({ content, currentWeek }: Programme): ReactNode {
    const timeline = buildSeerahTimeline(content.seerahChapters, seerahReads, currentWeek.number);
    return (
      <FlatList
        data={timeline}
        renderItem={({ item }) => <TimelineRow entry={item} onOpen={openChapter} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={
          <SeerahSummary readCount={seerahReads.length} chapterCount={timeline.length} />
        }
        ListHeaderComponentStyle={styles.header}
        refreshControl={refreshControl}
        contentContainerStyle={[screenContentStyle, styles.content]}
      />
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
      isScrollable={!programmeQuery.data}
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[170, 84, 84, 84]} />}>
        {renderTimeline}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  // A gap would break the line that joins the rows.
  content: { gap: 0 },
});
