import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { pathCopy } from '../../../i18n/path';
import { weekCopy } from '../../../i18n/week';
import { spacing } from '../../../theme';
import type { OpenWeek } from '../../../utils/programme';
import { getTodayStep } from '../todayStep';

interface TodayCardProps {
  openWeek: OpenWeek;
  completedPracticeIds: ReadonlySet<number>;
}

export function TodayCard({ openWeek, completedPracticeIds }: TodayCardProps): ReactNode {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const step = getTodayStep(openWeek, completedPracticeIds);
  const openStep = (): void =>
    navigation.navigate(step.routeName, { weekNumber: openWeek.week.number });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="label" color="textSecondary">
          {step.overline}
        </Text>
        <Text variant="subheading">{step.summary}</Text>
        <View style={styles.progress}>
          <ProgressBar
            label={pathCopy.todayProgress}
            fraction={step.fraction}
            style={styles.progressBar}
          />
          {step.remainingMinutes > 0 && (
            <Text variant="badge" color="textSecondary">
              {weekCopy.formatMinutes(step.remainingMinutes)}
            </Text>
          )}
        </View>
      </View>
      {isTextLarge ? (
        <IconButton
          icon="caret-right"
          color="primary"
          label={step.buttonLabel}
          onPress={openStep}
        />
      ) : (
        <Button size="small" label={step.buttonLabel} onPress={openStep} style={styles.button} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  summary: { flex: 1, gap: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 18 },
  progressBar: { flex: 1 },
  button: { minWidth: 88 },
});
