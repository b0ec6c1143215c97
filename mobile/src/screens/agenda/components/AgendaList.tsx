import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Agenda } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { screenContentStyle } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useToday } from '../../../hooks/useRuntime';
import { agendaCopy } from '../../../i18n/agenda';
import { overlayColors, radii, spacing } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { groupSessionsByDate, isUpcomingSession } from '../../../utils/sessionSchedule';
import { PlannerArt } from '../../sessions/art/PlannerArt';
import { FeaturedSessionCard } from '../../sessions/components/FeaturedSessionCard';
import { AgendaRow } from './AgendaRow';
import { JoinLinkRow } from './JoinLinkRow';

type AgendaFilter = keyof typeof agendaCopy.filters;

const FILTER_OPTIONS = [
  { value: 'upcoming', label: agendaCopy.filters.upcoming },
  { value: 'finished', label: agendaCopy.filters.finished },
] as const;

interface AgendaListProps {
  agenda: Agenda;
  now: Date;
  onRefresh: () => Promise<unknown>;
}

export function AgendaList({ agenda, now, onRefresh }: AgendaListProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const refreshControl = useRefreshControl(onRefresh);
  const [filter, setFilter] = useState<AgendaFilter>('upcoming');
  const [nextSession, ...laterSessions] = agenda.sessions.filter(session =>
    isUpcomingSession(session, now),
  );
  const finishedSessions = agenda.sessions
    .filter(session => !isUpcomingSession(session, now))
    .reverse();
  const showsUpcoming = filter === 'upcoming';
  const featuredSession = showsUpcoming ? nextSession : undefined;

  const header = (
    <View style={styles.section}>
      <JoinLinkRow joinUrl={agenda.defaultJoinUrl} />
      <SegmentedControl
        label={agendaCopy.filterLabel}
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {featuredSession && (
        <FeaturedSessionCard
          session={featuredSession}
          now={now}
          missingLinkMessage={agendaCopy.joinLink.missingForSession}
        >
          <View style={styles.featuredRow}>
            <AgendaRow session={featuredSession} showsTime={false} />
          </View>
        </FeaturedSessionCard>
      )}
    </View>
  );

  const emptyState = (
    <EmptyState
      {...agendaCopy.empty[filter]}
      art={<PlannerArt width={180} />}
      action={
        showsUpcoming && (
          <Button
            label={agendaCopy.editAvailability}
            onPress={() => navigation.navigate('TrainerTabs', { screen: 'Availability' })}
          />
        )
      }
    />
  );

  return (
    <FlatList
      data={groupSessionsByDate(showsUpcoming ? laterSessions : finishedSessions)}
      keyExtractor={day => day.date}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={header}
      ListEmptyComponent={featuredSession ? null : emptyState}
      renderItem={({ item: day }) => (
        <View style={styles.section}>
          <SectionHeader
            variant="label"
            title={formatRelativeDay(day.date, today, 'longWeekdayDayMonth')}
          />
          <ListGroup>
            {day.sessions.map(session => (
              <AgendaRow key={session.id} session={session} />
            ))}
          </ListGroup>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  featuredRow: {
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: overlayColors.surface,
  },
});
