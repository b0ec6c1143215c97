import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { commonCopy } from '../../../i18n/common';
import { pathCopy } from '../../../i18n/path';
import { spacing } from '../../../theme';
import { listDayPractices, type OpenWeek } from '../../../utils/programme';

interface TodayCardProps {
  openWeek: OpenWeek;
  completedPracticeIds: ReadonlySet<number>;
}

export function TodayCard({
  openWeek: { week, dayIndex, canSubmitReview },
  completedPracticeIds,
}: TodayCardProps): ReactNode {
  const navigation = useNavigation();
  const requiredPractices = listDayPractices(week, dayIndex).filter(practice => practice.required);
  const remainingPractices = requiredPractices.filter(
    practice => !completedPracticeIds.has(practice.id),
  );

  function getNextStep(): { summary: string; buttonLabel: string; routeName: 'Week' | 'Review' } {
    if (remainingPractices.length > 0) {
      const minutes = remainingPractices.reduce((sum, practice) => sum + practice.minutes, 0);
      return {
        summary: pathCopy.formatRemaining(remainingPractices.length, minutes),
        buttonLabel: commonCopy.continue,
        routeName: 'Week',
      };
    }
    return canSubmitReview
      ? { summary: pathCopy.reviewReady, buttonLabel: pathCopy.writeReview, routeName: 'Review' }
      : { summary: pathCopy.dayFinished, buttonLabel: pathCopy.viewWeek, routeName: 'Week' };
  }

  const { summary, buttonLabel, routeName } = getNextStep();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="label" color="textSecondary">
          {pathCopy.formatToday(dayIndex)}
        </Text>
        <Text variant="subheading">{summary}</Text>
        <ProgressBar
          label={pathCopy.todayProgress}
          fraction={1 - remainingPractices.length / requiredPractices.length}
          style={styles.progress}
        />
      </View>
      <Button
        size="small"
        label={buttonLabel}
        onPress={() => navigation.navigate(routeName, { weekNumber: week.number })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  summary: { flex: 1, gap: spacing.xs },
  progress: { marginTop: spacing.xs },
  button: { minWidth: 88 },
});
