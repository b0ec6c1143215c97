import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentDetail } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TrainerStatusChip } from '../../../components/TrainerStatusChip';
import { trainerNoteCopy } from '../../../i18n/students';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';

export function TrainerNoteCard({ student }: { student: StudentDetail }): ReactNode {
  const navigation = useNavigation();
  const { trainerNote } = student;
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="subheading">
          {trainerNoteCopy.title}
        </Text>
        {trainerNote && <TrainerStatusChip status={trainerNote.status} />}
      </View>
      <View style={styles.note}>
        {trainerNote?.note ? <Text>{trainerNote.note}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {trainerNote
            ? trainerNoteCopy.formatUpdated(formatDate(trainerNote.updatedAt, 'dayMonth'))
            : trainerNoteCopy.empty}
        </Text>
      </View>
      <Button
        label={trainerNote ? trainerNoteCopy.edit : trainerNoteCopy.add}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('TrainerNote', { studentId: student.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  note: { gap: spacing.xs },
});
