import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StudentDetail } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAgenda } from '../../../hooks/api/useAgenda';
import { useToday } from '../../../hooks/useRuntime';
import { studentDetailCopy } from '../../../i18n/students';
import { formatNextSession, formatStudentTime } from '../../../utils/sessionFormat';

export function NextSessionRow({ student }: { student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { id, nextSessionAt } = student;
  const session = useAgenda().data?.sessions.find(
    ({ studentId, startsAt }) => studentId === id && startsAt === nextSessionAt,
  );
  return (
    <ListRow
      variant="card"
      leading={<IconTile icon="video-camera" tone="blue" />}
      overline={studentDetailCopy.nextSession}
      title={nextSessionAt ? formatNextSession(nextSessionAt, today) : studentDetailCopy.noSession}
      subtitle={session && formatStudentTime(session)}
      onPress={
        session &&
        (() => navigation.navigate('SessionDetail', { sessionId: session.id }, { pop: true }))
      }
    />
  );
}
