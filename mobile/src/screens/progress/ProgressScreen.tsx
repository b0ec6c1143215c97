import { countFinishedDays, DAYS_PER_WEEK } from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { TOOL_APPEARANCE } from '../../components/toolAppearance';
import { usePracticeState, useStreak } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { progressCopy } from '../../i18n/progress';
import { formatDate } from '../../utils/dateFormat';
import { LinkedParentsCard } from '../invite/components/LinkedParentsCard';
import { ProgrammeCard } from './components/ProgrammeCard';
import { StatCard } from './components/StatCard';
import { WeekGrid } from './components/WeekGrid';
import { SKELETON_BLOCKS, styles } from './ProgressScreen.styles';

export function ProgressScreen(): ReactNode {
  const programmeQuery = useProgramme();
  const streak = useStreak();
  const hadithCount = usePracticeState(state => state.hadithPractices.length);
  const duaCount = usePracticeState(
    state => state.duaStates.filter(dua => dua.lastPractisedOn).length,
  );
  const startDate = programmeQuery.data?.path.startDate;
  const subtitle = startDate
    ? progressCopy.formatStartDate(formatDate(startDate, 'dayMonth'))
    : progressCopy.subtitle;

  return (
    <Screen
      header={<TabHeader title={progressCopy.title} subtitle={subtitle} />}
      onRefresh={programmeQuery.refetch}
    >
      <QueryState
        query={programmeQuery}
        skeleton={<Skeleton blocks={SKELETON_BLOCKS} style={styles.grid} />}
      >
        {({ path, currentWeek, completedPracticeIds, overallPercent }) => (
          <>
            <ProgrammeCard weekNumber={path.currentWeek} overallPercent={overallPercent} />
            <View style={styles.grid}>
              <StatCard
                icon="check-circle"
                tone="primary"
                value={`${countFinishedDays(currentWeek.practices, completedPracticeIds)}/${DAYS_PER_WEEK}`}
                label={progressCopy.daysThisWeek}
              />
              <StatCard icon="fire" tone="orange" value={streak} label={progressCopy.dayStreak} />
              <StatCard
                {...TOOL_APPEARANCE.hadith}
                value={hadithCount}
                label={progressCopy.hadithPractised}
              />
              <StatCard
                {...TOOL_APPEARANCE.dua}
                value={duaCount}
                label={progressCopy.formatDuasPractised(duaCount)}
              />
            </View>
            <WeekGrid title={progressCopy.weeksTitle} weeks={path.weeks} />
            <LinkedParentsCard />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
