import { BOOKING_HORIZON_DAYS, getIsoWeekStart, listConsecutiveDates } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import type { AvailabilitySlot } from '../../../api/generated';
import { useToday } from '../../../hooks/useRuntime';
import { availabilityCopy } from '../../../i18n/availability';
import { convertToLocalDate } from '../../../utils/deviceDate';
import { WeekSwitcher } from '../../sessions/components/WeekSwitcher';
import { DateSlots } from './DateSlots';

export function DatesView({ slots }: { slots: AvailabilitySlot[] }): ReactNode {
  const today = useToday();
  const thisWeekStart = getIsoWeekStart(today);
  const [selectedWeekStart, setSelectedWeekStart] = useState(thisWeekStart);
  // The tab stays mounted, so the selected week may have passed.
  const weekStart = selectedWeekStart < thisWeekStart ? thisWeekStart : selectedWeekStart;
  const dates = listConsecutiveDates(today, BOOKING_HORIZON_DAYS + 1).filter(
    date => getIsoWeekStart(date) === weekStart,
  );
  const weekSlots = slots.filter(slot => dates.includes(convertToLocalDate(slot.startsAt)));
  const freeCount = weekSlots.filter(slot => slot.sessionId === null).length;
  return (
    <>
      <WeekSwitcher
        weekStart={weekStart}
        caption={availabilityCopy.formatSlotCounts(freeCount, weekSlots.length - freeCount)}
        onChange={setSelectedWeekStart}
      />
      {dates.map(date => (
        <DateSlots
          key={date}
          date={date}
          slots={weekSlots.filter(slot => convertToLocalDate(slot.startsAt) === date)}
        />
      ))}
    </>
  );
}
