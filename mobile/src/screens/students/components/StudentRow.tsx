import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { StudentSummary } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { TrainerStatusChip } from '../../../components/TrainerStatusChip';
import { studentsCopy } from '../../../i18n/students';
import { formatStudentProgress } from '../../../utils/studentSummary';

/** Below this window width the avatar would make every row's text wrap beside the chip. */
const MIN_WIDTH_FOR_AVATAR = 350;

function renderChip({ attentionReason, inactiveDayCount, noteStatus }: StudentSummary): ReactNode {
  switch (attentionReason) {
    case 'unread_review':
      return <Chip label={studentsCopy.newReview} tone="purple" />;
    case 'inactive':
      return <Chip label={studentsCopy.formatInactive(inactiveDayCount)} tone="orange" />;
    case 'not_booked':
      return <Chip label={studentsCopy.notBooked} tone="accent" />;
    case null:
      return noteStatus && <TrainerStatusChip status={noteStatus} />;
  }
}

export function StudentRow({ student }: { student: StudentSummary }): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <ListRow
      leading={width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={student.displayName} />}
      title={student.displayName}
      subtitle={formatStudentProgress(student)}
      trailing={renderChip(student)}
      onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
    />
  );
}
