import { useState, type ReactNode } from 'react';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useRoster, useTrainers } from '../../hooks/api/usePeople';
import { useWeekSummaries } from '../../hooks/api/useWeekEditing';
import { programmeCopy } from '../../i18n/programme';
import { PeopleSection } from './components/PeopleSection';
import { WeeksSection } from './components/WeeksSection';

const SECTION_NAMES = ['weeks', 'people'] as const;

export function ProgrammeScreen(): ReactNode {
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('weeks');
  const weeksQuery = useWeekSummaries();
  const trainersQuery = useTrainers();
  const waitingListQuery = useRoster();
  return (
    <Screen
      header={
        <TabHeader
          title={programmeCopy.title}
          subtitle={programmeCopy.sections[sectionName].subtitle}
        />
      }
      onRefresh={() =>
        Promise.all([weeksQuery.refetch(), trainersQuery.refetch(), waitingListQuery.refetch()])
      }
    >
      <SegmentedControl
        label={programmeCopy.sectionsLabel}
        options={SECTION_NAMES.map(value => ({
          value,
          label: programmeCopy.sections[value].label,
        }))}
        value={sectionName}
        onChange={setSectionName}
      />
      {sectionName === 'weeks' ? (
        <QueryState query={weeksQuery} skeleton={<Skeleton blocks={[160, 80, 320]} />}>
          {weeks => <WeeksSection weeks={weeks} />}
        </QueryState>
      ) : (
        <PeopleSection trainersQuery={trainersQuery} waitingListQuery={waitingListQuery} />
      )}
    </Screen>
  );
}
