import { DAYS_PER_WEEK } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { celebrationCopy } from '../../../i18n/week';
import { overlayColors, radii, spacing } from '../../../theme';
import type { Programme } from '../../../utils/programme';

function countSurahsRead({ content, completedPracticeIds }: Programme): number {
  const surahIds = content.weeks.flatMap(week =>
    week.practices
      .filter(practice => practice.type === 'quran' && completedPracticeIds.has(practice.id))
      .map(practice => Number(practice.refId ?? week.surahIds[0])),
  );
  return new Set(surahIds).size;
}

function formatFinishedDays({ path }: Programme, weekNumber: number): string {
  return path.status === 'completed'
    ? String(path.weeks.reduce((sum, week) => sum + week.daysFinished, 0))
    : `${path.weeks[weekNumber - 1]?.daysFinished ?? 0}/${DAYS_PER_WEEK}`;
}

export function CelebrationStats({
  programme,
  weekNumber,
}: {
  programme: Programme;
  weekNumber: number;
}): ReactNode {
  const duaCount = usePracticeState(state => state.duaStates.filter(dua => dua.memorizedOn).length);
  const surahCount = countSurahsRead(programme);
  const stats = [
    { value: formatFinishedDays(programme, weekNumber), label: celebrationCopy.days },
    { value: surahCount, label: celebrationCopy.formatSurahsRead(surahCount) },
    { value: duaCount, label: celebrationCopy.formatDuasLearnt(duaCount) },
  ];
  return (
    <View style={styles.stats}>
      {stats
        .filter(({ value }) => value !== 0)
        .map(({ value, label }) => (
          <View key={label} accessible style={styles.stat}>
            <Text variant="title" color="accent" align="center">
              {value}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  stat: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: overlayColors.surface,
  },
});
