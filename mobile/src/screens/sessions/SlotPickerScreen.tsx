import { getIsoWeekStart } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useBookingOptions, useBookSlot, useSessions } from '../../hooks/api/useSessions';
import { useNow } from '../../hooks/useNow';
import { useServices, useShowToast } from '../../hooks/useRuntime';
import { sessionsCopy } from '../../i18n/sessions';
import type { ScreenProps } from '../../navigation/types';
import { convertToLocalDate } from '../../utils/deviceDate';
import { formatSessionStart } from '../../utils/sessionFormat';
import { groupSessionsByWeek, isUpcomingSession } from '../../utils/sessionSchedule';
import { BookingDayRow } from './components/BookingDayRow';
import { WaitingForTrainer } from './components/WaitingForTrainer';
import { WeekSwitcher } from './components/WeekSwitcher';

const copy = sessionsCopy.picker;

export function SlotPickerScreen({ navigation, route }: ScreenProps<'SlotPicker'>): ReactNode {
  const { sessionId } = route.params;
  const now = useNow();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const { data: sessions = [] } = useSessions();
  // Undefined once the session is cancelled or has ended; the screen then books a new one.
  const movedSession = sessions.find(
    session => session.id === sessionId && isUpcomingSession(session, now),
  );
  const optionsQuery = useBookingOptions(movedSession?.id);
  const booking = useBookSlot(movedSession?.id);
  const [weekStart, setWeekStart] = useState(
    route.params.weekStart ?? getIsoWeekStart(convertToLocalDate(now)),
  );
  const [selectedSlotId, setSelectedSlotId] = useState<string>();

  const selectedSlot = optionsQuery.data?.days
    .flatMap(day => day.slots)
    .find(slot => slot.id === selectedSlotId);
  const shownWeek = groupSessionsByWeek(sessions, now).find(week => week.weekStart === weekStart);

  function selectSlot(slotId: string): void {
    booking.clearError();
    setSelectedSlotId(slotId);
  }

  function submitBooking(): void {
    if (selectedSlot) {
      booking.submit(selectedSlot.id, {
        onSuccess: () => {
          haptics.playSuccess();
          showToast(movedSession ? copy.moved : sessionsCopy.formatBooked(1));
          navigation.popTo('StudentTabs', { screen: 'Sessions' });
        },
        onError: () => haptics.playWarning(),
      });
    }
  }

  const footer = (
    <>
      <ErrorNotice error={booking.error} />
      <Text variant="caption" color="textSecondary" align="center">
        {selectedSlot ? formatSessionStart(selectedSlot.startsAt) : copy.hint}
      </Text>
      <Button
        label={movedSession ? copy.move : copy.book}
        disabled={!selectedSlot}
        isLoading={booking.isPending}
        onPress={submitBooking}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={movedSession ? sessionsCopy.changeTime : sessionsCopy.pickTime} />}
      footer={optionsQuery.data?.days.length ? footer : null}
      onRefresh={optionsQuery.refetch}
    >
      <QueryState query={optionsQuery} skeleton={<Skeleton blocks={[62, 80, 80, 80, 80]} />}>
        {({ days }) =>
          days.length === 0 ? (
            <WaitingForTrainer />
          ) : (
            <>
              {movedSession && (
                <Notice
                  message={copy.formatCurrentTime(formatSessionStart(movedSession.startsAt))}
                />
              )}
              {sessionId !== undefined && !movedSession && (
                <Notice variant="warning" message={copy.movedSessionUnavailable} />
              )}
              <WeekSwitcher
                weekStart={weekStart}
                caption={sessionsCopy.formatBookedCount(shownWeek?.bookedCount ?? 0)}
                onChange={setWeekStart}
              />
              <ListGroup>
                {days
                  .filter(day => getIsoWeekStart(day.date) === weekStart)
                  .map(day => (
                    <BookingDayRow
                      key={day.date}
                      day={day}
                      selectedSlotId={selectedSlotId}
                      onSelect={selectSlot}
                    />
                  ))}
              </ListGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
