import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StudentReview } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../hooks/useRuntime';
import { studentDetailCopy } from '../../../i18n/students';
import { reviewCopy } from '../../../i18n/week';
import { formatRelativeDay } from '../../../utils/dateFormat';

interface ReviewRowProps {
  studentId: string;
  review: StudentReview;
  variant?: 'plain' | 'card';
}

export function ReviewRow({ studentId, review, variant }: ReviewRowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { weekNumber, submittedAt, isRead } = review;
  return (
    <ListRow
      variant={variant}
      leading={<IconTile icon="pencil-simple" tone={isRead ? 'accent' : 'purple'} />}
      title={reviewCopy.formatTitle(weekNumber)}
      subtitle={formatRelativeDay(submittedAt, today)}
      trailing={isRead ? undefined : <Chip label={studentDetailCopy.unread} tone="purple" />}
      onPress={() => navigation.navigate('StudentReview', { studentId, weekNumber })}
    />
  );
}
