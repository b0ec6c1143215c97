import { getStageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { PALM_ART_BY_STAGE } from '../../components/art/PalmArt';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PrivacyNote } from '../../components/PrivacyNote';
import { QueryState } from '../../components/QueryState';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useContent } from '../../hooks/api/useContent';
import { useReviews } from '../../hooks/api/usePath';
import { commonCopy } from '../../i18n/common';
import { reviewCopy } from '../../i18n/week';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dateFormat';
import { findWeek } from '../../utils/programme';
import { ReviewAnswers } from './components/ReviewAnswers';

export function PastReviewScreen({ route }: ScreenProps<'PastReview'>): ReactNode {
  const { weekNumber } = route.params;
  const reviewsQuery = useReviews();
  const content = useContent().data;
  const weekTitle =
    (content && findWeek(content, weekNumber)?.title) ?? commonCopy.formatWeek(weekNumber);
  return (
    <Screen
      header={<Header title={reviewCopy.formatTitle(weekNumber)} />}
      onRefresh={reviewsQuery.refetch}
    >
      <QueryState query={reviewsQuery} skeleton={<Skeleton blocks={[160, 320]} />}>
        {reviews => {
          const review = reviews.find(entry => entry.weekNumber === weekNumber);
          return review ? (
            <>
              <SceneIntro
                art={PALM_ART_BY_STAGE[getStageNumber(weekNumber)]}
                title={weekTitle}
                message={reviewCopy.formatWrittenOn(
                  formatDate(review.submittedAt, 'longWeekdayDayMonth'),
                )}
              />
              <ReviewAnswers answers={review.answers} />
              <PrivacyNote message={commonCopy.visibleToTrainer} />
            </>
          ) : (
            <EmptyState
              title={reviewCopy.missingTitle}
              message={reviewCopy.missingMessage}
              action={
                <Button
                  label={commonCopy.retry}
                  variant="secondary"
                  onPress={() => void reviewsQuery.refetch()}
                />
              }
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
