import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { AgendaSession } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { useCancelSession } from '../../../hooks/api/useAgenda';
import { useNow } from '../../../hooks/useNow';
import { useShowToast } from '../../../hooks/useRuntime';
import { agendaCopy } from '../../../i18n/agenda';
import { sessionsCopy } from '../../../i18n/sessions';
import { formatStudentTime } from '../../../utils/sessionFormat';
import { isUpcomingSession } from '../../../utils/sessionSchedule';
import { FeaturedSessionCard } from '../../sessions/components/FeaturedSessionCard';
import { SessionHeading } from '../../sessions/components/SessionHeading';
import { JoinLinkRow } from './JoinLinkRow';
import { MaterialsSection } from './MaterialsSection';

const cancellationCopy = agendaCopy.cancellation;

export function SessionDetail({ session }: { session: AgendaSession }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const showToast = useShowToast();
  const cancellation = useCancelSession();
  const [isConfirmingCancellation, setIsConfirmingCancellation] = useState(false);
  const isUpcoming = isUpcomingSession(session, now);

  function handleCancelled(): void {
    showToast(cancellationCopy.done);
    navigation.goBack();
  }

  return (
    <>
      {isUpcoming ? (
        <FeaturedSessionCard
          session={session}
          now={now}
          missingLinkMessage={agendaCopy.joinLink.missingForSession}
        />
      ) : (
        <Card>
          <SessionHeading
            startsAt={session.startsAt}
            variant="muted"
            caption={sessionsCopy.finished}
          />
        </Card>
      )}
      <ListRow
        variant="card"
        leading={<Avatar name={session.studentName} size={44} />}
        title={session.studentName}
        subtitle={formatStudentTime(session) ?? agendaCopy.viewStudent}
        onPress={() => navigation.navigate('StudentDetail', { studentId: session.studentId })}
      />
      {isUpcoming && <JoinLinkRow joinUrl={session.joinUrl} session={session} />}
      <MaterialsSection session={session} />
      {isUpcoming && (
        <Button
          label={cancellationCopy.action}
          variant="secondaryDanger"
          onPress={() => setIsConfirmingCancellation(true)}
        />
      )}
      {isConfirmingCancellation && (
        <SubmissionDialog
          title={cancellationCopy.title}
          message={cancellationCopy.formatMessage(session.studentName)}
          confirmLabel={cancellationCopy.confirm}
          cancelLabel={cancellationCopy.keep}
          submission={cancellation}
          input={session.id}
          onSuccess={handleCancelled}
          onClose={() => setIsConfirmingCancellation(false)}
        />
      )}
    </>
  );
}
