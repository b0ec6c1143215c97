import { DAYS_PER_WEEK, PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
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

export function CelebrationStats({
  programme,
  weekNumber,
}: {
  programme: Programme;
  weekNumber: number;
}): ReactNode {
  const duaCount = usePracticeState(state => state.duaStates.filter(dua => dua.memorizedOn).length);
  const surahCount = countSurahsRead(programme);
  const isTextLarge = useIsTextLarge();
  const isProgrammeEnd = weekNumber === PROGRAMME_WEEK_COUNT;
  const dayCount = programme.path.weeks
    .filter(week => isProgrammeEnd || week.weekNumber === weekNumber)
    .reduce((sum, week) => sum + week.daysFinished, 0);
  const stats = [
    { count: dayCount, total: isProgrammeEnd ? null : DAYS_PER_WEEK, label: celebrationCopy.days },
    { count: surahCount, label: celebrationCopy.formatSurahsRead(surahCount) },
    { count: duaCount, label: celebrationCopy.formatDuasLearnt(duaCount) },
  ];
  return (
    <View style={styles.stats}>
      {stats
        .filter(({ count }) => count > 0)
        .map(({ count, total, label }) => (
          <View key={label} accessible style={[styles.stat, isTextLarge && styles.fullWidthStat]}>
            <Text variant="title" color="accent" align="center">
              {total ? `${count}/${total}` : count}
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
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  stat: {
    flexGrow: 1,
    flexBasis: '25%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: overlayColors.surface,
  },
  fullWidthStat: { flexBasis: '100%' },
});
