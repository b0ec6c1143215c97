import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditableWeek } from '../../../api/generated';
import { GateArt } from '../../../components/art/GateArt';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { programmeCopy, weekEditorCopy } from '../../../i18n/programme';
import { spacing, useWidthScale } from '../../../theme';

export function WeekOverviewCard({ week }: { week: EditableWeek }): ReactNode {
  const navigation = useNavigation();
  const widthScale = useWidthScale();
  return (
    <Card>
      <View style={styles.chips}>
        <Chip
          label={week.published ? programmeCopy.published : programmeCopy.draft}
          tone={week.published ? 'primary' : 'neutral'}
        />
        {week.waitingStudentCount > 0 && (
          <Chip
            icon="users-three"
            label={programmeCopy.formatWaitingCount(week.waitingStudentCount)}
            tone="orange"
          />
        )}
      </View>
      <View style={styles.overview}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {week.title || programmeCopy.untitled}
          </Text>
          {week.introduction !== '' && (
            <Text variant="caption" color="textSecondary">
              {week.introduction}
            </Text>
          )}
        </View>
        <GateArt width={68 * widthScale} />
      </View>
      <Button
        label={weekEditorCopy.editOverview}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('OverviewEditor', { weekNumber: week.number })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
