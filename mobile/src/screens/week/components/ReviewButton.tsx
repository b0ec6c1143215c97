import { getReviewDate } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { weekCopy } from '../../../i18n/week';
import { formatDate } from '../../../utils/dateFormat';
import type { OpenWeek } from '../../../utils/programme';

interface ReviewButtonProps {
  weekNumber: number;
  /** Null when week `weekNumber` is closed. */
  openWeek: OpenWeek | null;
}

export function ReviewButton({ weekNumber, openWeek }: ReviewButtonProps): ReactNode {
  const navigation = useNavigation();
  if (!openWeek) {
    return (
      <Button
        variant="secondary"
        label={weekCopy.readReview}
        onPress={() => navigation.navigate('PastReview', { weekNumber })}
      />
    );
  }
  const { canSubmitReview, openedOn } = openWeek;
  return (
    <>
      <Button
        label={weekCopy.writeReview}
        icon={canSubmitReview ? 'pencil-simple' : 'lock-key'}
        disabled={!canSubmitReview}
        onPress={() => navigation.navigate('Review', { weekNumber })}
      />
      {!canSubmitReview && (
        <Text variant="caption" color="textSecondary" align="center">
          {weekCopy.formatReviewDay(formatDate(getReviewDate(openedOn), 'weekday'))}
        </Text>
      )}
    </>
  );
}
