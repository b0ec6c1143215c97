import type { LocalDate } from '@faseela/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useRuntime';
import { calendarCopy } from '../../i18n/calendar';
import { commonCopy } from '../../i18n/common';
import { convertToDate, convertToLocalDate } from '../../utils/deviceDate';
import { findNextKeyDay, listKeyDayOccurrences } from '../../utils/keyDayDates';
import { HijriOffsetControl } from './components/HijriOffsetControl';
import { KeyDayCard } from './components/KeyDayCard';
import { KeyDaySheet } from './components/KeyDaySheet';
import { MonthCard } from './components/MonthCard';

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const { hijriOffset } = useUser();
  // Any date in the displayed month.
  const [monthDate, setMonthDate] = useState(today);
  const [isKeyDaySheetOpen, setIsKeyDaySheetOpen] = useState(false);
  const firstDate = convertToLocalDate(startOfMonth(convertToDate(monthDate)));
  const lastDate = convertToLocalDate(endOfMonth(convertToDate(monthDate)));
  const occurrences = listKeyDayOccurrences(firstDate, lastDate, hijriOffset);
  const hasNoKeyDayLeft = lastDate >= today && occurrences.every(({ endDate }) => endDate < today);
  const nextOccurrence = hasNoKeyDayLeft && findNextKeyDay(lastDate, hijriOffset);

  function selectKeyDay(startDate: LocalDate): void {
    setMonthDate(startDate);
    setIsKeyDaySheetOpen(false);
  }

  return (
    <Screen
      header={
        <Header
          title={commonCopy.toolNames.calendar}
          action={
            <IconButton
              icon="list-bullets"
              label={calendarCopy.yearTitle}
              onPress={() => setIsKeyDaySheetOpen(true)}
            />
          }
        />
      }
    >
      <MonthCard
        firstDate={firstDate}
        lastDate={lastDate}
        occurrences={occurrences}
        onChangeMonth={setMonthDate}
      />
      {occurrences.map(occurrence => (
        <KeyDayCard key={occurrence.keyDay.name} occurrence={occurrence} />
      ))}
      {nextOccurrence && (
        <>
          <SectionHeader title={calendarCopy.comingUp} />
          <KeyDayCard occurrence={nextOccurrence} />
        </>
      )}
      <SectionHeader title={calendarCopy.offsetTitle} />
      <HijriOffsetControl />
      {isKeyDaySheetOpen && (
        <KeyDaySheet onSelect={selectKeyDay} onClose={() => setIsKeyDaySheetOpen(false)} />
      )}
    </Screen>
  );
}
