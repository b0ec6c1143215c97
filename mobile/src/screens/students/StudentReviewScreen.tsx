import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { PersonHeading } from '../../components/PersonHeading';
import { PrivacyNote } from '../../components/PrivacyNote';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useMarkReviewRead, useStudentDetail } from '../../hooks/api/useStudents';
import { studentDetailCopy, trainerNoteCopy } from '../../i18n/students';
import { reviewCopy } from '../../i18n/week';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dateFormat';
import { ReviewAnswers } from '../review/components/ReviewAnswers';
import { StudentQueryScreen } from './components/StudentQueryScreen';

export function StudentReviewScreen({
  navigation,
  route,
}: ScreenProps<'StudentReview'>): ReactNode {
  const { studentId, weekNumber } = route.params;
  const studentQuery = useStudentDetail(studentId);
  const readSubmission = useMarkReviewRead(studentId);
  const review = studentQuery.data?.reviews.find(entry => entry.weekNumber === weekNumber);
  const isUnread = review?.isRead === false;

  // After a failed request the review stays marked as new, so the failure needs no message.
  const markAsRead = useEffectEvent(() => readSubmission.submit(weekNumber));
  useEffect(() => {
    if (isUnread) {
      markAsRead();
    }
  }, [isUnread]);

  return (
    <StudentQueryScreen query={studentQuery}>
      {student => (
        <Screen
          header={<Header title={reviewCopy.formatTitle(weekNumber)} />}
          footer={
            <Button
              label={student.trainerNote ? trainerNoteCopy.edit : trainerNoteCopy.add}
              variant="secondary"
              onPress={() => navigation.navigate('TrainerNote', { studentId })}
            />
          }
        >
          {/* A notification can open a review that the cached student does not have yet. */}
          <QueryState
            query={{ ...studentQuery, data: review }}
            skeleton={<Skeleton blocks={[68, 120, 120, 120]} />}
          >
            {({ submittedAt, answers }) => (
              <>
                <PersonHeading
                  name={student.displayName}
                  detail={reviewCopy.formatWrittenOn(
                    formatDate(submittedAt, 'longWeekdayDayMonth'),
                  )}
                />
                <ReviewAnswers answers={answers} />
                <PrivacyNote message={studentDetailCopy.answersPrivacy} />
              </>
            )}
          </QueryState>
        </Screen>
      )}
    </StudentQueryScreen>
  );
}
