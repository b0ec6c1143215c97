import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useAvailability } from '../../hooks/api/useAvailability';
import { availabilityCopy } from '../../i18n/availability';
import { AcceptingSwitch } from './components/AcceptingSwitch';
import { DatesView } from './components/DatesView';
import { ExtraSlotSheet } from './components/ExtraSlotSheet';
import { TimezoneNotice } from './components/TimezoneNotice';
import { WeeklyTimesSheet } from './components/WeeklyTimesSheet';
import { WeeklyTimesView } from './components/WeeklyTimesView';

type ViewName = keyof typeof availabilityCopy.views;

const VIEW_OPTIONS = [
  { value: 'weekly', label: availabilityCopy.views.weekly },
  { value: 'dates', label: availabilityCopy.views.dates },
] as const;

export function AvailabilityScreen(): ReactNode {
  const availabilityQuery = useAvailability();
  const [viewName, setViewName] = useState<ViewName>('weekly');
  const [isAdding, setIsAdding] = useState(false);
  const isWeekly = viewName === 'weekly';
  const AddSheet = isWeekly ? WeeklyTimesSheet : ExtraSlotSheet;
  const addButton = (
    <Button
      label={isWeekly ? availabilityCopy.addWeekly : availabilityCopy.addExtra}
      icon="plus"
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen
      header={<TabHeader title={availabilityCopy.title} subtitle={availabilityCopy.subtitle} />}
      footer={availabilityQuery.data && addButton}
      onRefresh={availabilityQuery.refetch}
    >
      <QueryState query={availabilityQuery} skeleton={<Skeleton blocks={[66, 50, 340]} />}>
        {({ acceptingStudents, weeklyTimes, slots }) => (
          <>
            <TimezoneNotice onSwitched={() => void availabilityQuery.refetch()} />
            <AcceptingSwitch isAccepting={acceptingStudents} />
            <SegmentedControl
              label={availabilityCopy.viewLabel}
              options={VIEW_OPTIONS}
              value={viewName}
              onChange={setViewName}
            />
            {isWeekly ? <WeeklyTimesView weeklyTimes={weeklyTimes} /> : <DatesView slots={slots} />}
          </>
        )}
      </QueryState>
      {isAdding && <AddSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
