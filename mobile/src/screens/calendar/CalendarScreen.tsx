import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useRuntime';
import { calendarCopy } from '../../i18n/calendar';
import { commonCopy } from '../../i18n/common';
import { convertToDate, convertToLocalDate } from '../../utils/deviceDate';
import { findNextKeyDay, listKeyDayOccurrences } from '../../utils/keyDayDates';
import { HijriOffsetControl } from './components/HijriOffsetControl';
import { KeyDayCard } from './components/KeyDayCard';
import { MonthCard } from './components/MonthCard';

export function CalendarScreen(): ReactNode {
  const [monthOffset, setMonthOffset] = useState(0);
  const { hijriOffset } = useUser();
  const month = addMonths(convertToDate(useToday()), monthOffset);
  const firstDate = convertToLocalDate(startOfMonth(month));
  const lastDate = convertToLocalDate(endOfMonth(month));
  const occurrences = listKeyDayOccurrences(firstDate, lastDate, hijriOffset);
  const nextOccurrence = occurrences.length === 0 && findNextKeyDay(lastDate, hijriOffset);

  return (
    <Screen
      header={
        <Header
          title={commonCopy.toolNames.calendar}
          action={
            monthOffset !== 0 && (
              <TextButton label={commonCopy.today} onPress={() => setMonthOffset(0)} />
            )
          }
        />
      }
    >
      <MonthCard
        firstDate={firstDate}
        lastDate={lastDate}
        occurrences={occurrences}
        onMoveMonth={monthCount => setMonthOffset(monthOffset + monthCount)}
      />
      {occurrences.map(occurrence => (
        <KeyDayCard key={occurrence.keyDay.name} {...occurrence} />
      ))}
      {nextOccurrence && (
        <>
          <SectionHeader title={calendarCopy.comingUp} />
          <KeyDayCard {...nextOccurrence} />
        </>
      )}
      <SectionHeader title={calendarCopy.offsetTitle} />
      <HijriOffsetControl />
    </Screen>
  );
}
