import { SESSIONS_PER_WEEK } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingOptions, Session } from '../../../api/generated';
import { Notice } from '../../../components/Notice';
import { SceneIntro } from '../../../components/SceneIntro';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { useNow } from '../../../hooks/useNow';
import { sessionsCopy } from '../../../i18n/sessions';
import { spacing } from '../../../theme';
import { convertToLocalDate } from '../../../utils/deviceDate';
import { formatSessionStart, formatWeekName } from '../../../utils/sessionFormat';
import {
  groupSessionsByWeek,
  isUpcomingSession,
  listBookableWeekStarts,
} from '../../../utils/sessionSchedule';
import { PlannerArt } from '../art/PlannerArt';
import { BookingPrompt } from './BookingPrompt';
import { SessionCard } from './SessionCard';

interface SessionWeeksProps {
  sessions: Session[];
  options: BookingOptions | undefined;
}

export function SessionWeeks({ sessions, options }: SessionWeeksProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const today = convertToLocalDate(now);
  const [thisWeekStart, , laterWeekStart] = listBookableWeekStarts(today);
  const nextSession = sessions.find(session => isUpcomingSession(session, now));
  return (
    <>
      {!nextSession && <SceneIntro {...sessionsCopy.intro} art={PlannerArt} />}
      {groupSessionsByWeek(sessions, now).map(week => {
        const isFull = week.bookedCount >= SESSIONS_PER_WEEK;
        // The screen's subtitle already names this week, so its next session can come first.
        const isHeaderHidden =
          week.weekStart === thisWeekStart && isFull && week.upcomingSessions.length > 0;
        return (
          <View key={week.weekStart} style={styles.week}>
            {!isHeaderHidden && (
              <SectionHeader
                title={formatWeekName(week.weekStart, today)}
                detail={sessionsCopy.formatBookedCount(week.bookedCount)}
              />
            )}
            {week.cancelledSessions.map(({ id, startsAt }) => (
              <Notice
                key={id}
                variant="warning"
                message={sessionsCopy.formatCancelled(formatSessionStart(startsAt))}
              />
            ))}
            {week.upcomingSessions.map(session => (
              <SessionCard
                key={session.id}
                session={session}
                now={now}
                isFeatured={session === nextSession}
              />
            ))}
            {!isFull && <BookingPrompt weekStart={week.weekStart} options={options} />}
            {week.finishedSessions.map(session => (
              <SessionCard key={session.id} session={session} now={now} />
            ))}
          </View>
        );
      })}
      <TextButton
        label={sessionsCopy.bookLaterWeek}
        onPress={() => navigation.navigate('SlotPicker', { weekStart: laterWeekStart })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.md },
});
