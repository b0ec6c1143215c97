import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Content } from '../../../api/generated';
import { LanternArt } from '../../../components/art/LanternArt';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { useProgramme } from '../../../hooks/api/useProgramme';
import { useOpenPracticeTool } from '../../../hooks/useOpenPracticeTool';
import { commonCopy } from '../../../i18n/common';
import { prayerPauseCopy } from '../../../i18n/prayer';
import { spacing } from '../../../theme';
import { PRACTICE_ALTERNATIVES, type PracticeGoal } from '../../../utils/practiceMatching';
import { listDayPractices } from '../../../utils/programme';

function formatGoalTitle({ type, refId, targetCount }: PracticeGoal, content: Content): string {
  const items = type === 'dua' ? content.duas : content.adhkar;
  const title = items.find(item => item.id === refId)?.title ?? commonCopy.toolNames[type];
  return targetCount === null ? title : prayerPauseCopy.formatDhikr(title, targetCount);
}

/** The alternatives to today's practices, or the tasbih on a day that has none. */
export function AlternativePractices(): ReactNode {
  const navigation = useNavigation();
  const programme = useProgramme().data;
  const openPracticeTool = useOpenPracticeTool();
  const openWeek = programme?.openWeek;
  const alternatives = (openWeek ? listDayPractices(openWeek.week, openWeek.dayIndex) : []).flatMap(
    practice => {
      const goal = PRACTICE_ALTERNATIVES[practice.type];
      return goal ? [{ practice, goal }] : [];
    },
  );

  return (
    <Card tone="purple" style={styles.card}>
      <View style={styles.introduction}>
        <LanternArt width={64} />
        <View style={styles.introductionText}>
          <Text role="heading" variant="subheading">
            {prayerPauseCopy.alternativesTitle}
          </Text>
          <Text variant="caption">{prayerPauseCopy.alternativesMessage}</Text>
        </View>
      </View>
      {programme &&
        alternatives.map(({ practice, goal }) => (
          <ListRow
            key={practice.id}
            variant="card"
            leading={<IconTile {...TOOL_APPEARANCE[goal.type]} />}
            title={formatGoalTitle(goal, programme.content)}
            subtitle={prayerPauseCopy.formatReplacedPractice(practice.label)}
            trailing={
              programme.completedPracticeIds.has(practice.id) ? (
                <Chip label={prayerPauseCopy.done} icon="check-circle" />
              ) : undefined
            }
            onPress={() => openPracticeTool(goal, programme.currentWeek, practice.id)}
          />
        ))}
      {alternatives.length === 0 && (
        <ListRow
          variant="card"
          leading={<IconTile {...TOOL_APPEARANCE.tasbih} />}
          title={prayerPauseCopy.openTasbih}
          subtitle={prayerPauseCopy.openTasbihDetail}
          onPress={() => navigation.navigate('Tasbih', {})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  introductionText: { flex: 1 },
});
