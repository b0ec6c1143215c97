import type { ReactNode } from 'react';
import type { StudentDetail } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { studentDetailCopy } from '../../../i18n/students';
import { ReviewRow } from './ReviewRow';

export function ReviewsSection({ student }: { student: StudentDetail }): ReactNode {
  if (student.reviews.length === 0) {
    return (
      <EmptyState
        title={studentDetailCopy.noReviewsTitle}
        message={studentDetailCopy.noReviewsMessage}
      />
    );
  }
  return (
    <ListGroup>
      {student.reviews.map(review => (
        <ReviewRow key={review.weekNumber} studentId={student.id} review={review} />
      ))}
    </ListGroup>
  );
}
