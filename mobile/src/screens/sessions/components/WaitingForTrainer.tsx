import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useNow } from '../../../hooks/useNow';
import { sessionsCopy } from '../../../i18n/sessions';
import { groupSessionsByWeek } from '../../../utils/sessionSchedule';
import { SessionCard } from './SessionCard';

/** Also lists this week's finished sessions with a previous trainer, for their materials. */
export function WaitingForTrainer({ sessions = [] }: { sessions?: Session[] }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { title, message, action } = sessionsCopy.waiting;
  const openPath = (): void =>
    navigation.navigate('StudentTabs', { screen: 'Path' }, { pop: true });
  return (
    <>
      <EmptyState
        title={title}
        message={message}
        action={<Button label={action} onPress={openPath} />}
      />
      {groupSessionsByWeek(sessions, now)
        .flatMap(week => week.finishedSessions)
        .map(session => (
          <SessionCard key={session.id} session={session} now={now} />
        ))}
    </>
  );
}
