import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AgendaSession } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { agendaCopy } from '../../../i18n/agenda';
import { formatStudentTime, formatTimeRange } from '../../../utils/sessionFormat';

interface AgendaRowProps {
  session: AgendaSession;
  /** False where the trainer's own time is already shown above the row. */
  showsTime?: boolean;
}

function StatusChip({ session }: { session: AgendaSession }): ReactNode {
  if (session.status === 'scheduled' && session.joinUrl === null) {
    return <Chip label={agendaCopy.noLink} tone="orange" />;
  }
  return session.materials.length > 0 ? (
    <Chip label={agendaCopy.formatMaterialCount(session.materials.length)} tone="accent" />
  ) : (
    <Icon glyph="caret-right" size={16} />
  );
}

export function AgendaRow({ session, showsTime = true }: AgendaRowProps): ReactNode {
  const navigation = useNavigation();
  const lines = [showsTime && formatTimeRange(session.startsAt), formatStudentTime(session)];
  return (
    <ListRow
      leading={<Avatar name={session.studentName} size={44} />}
      title={session.studentName}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<StatusChip session={session} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
