import type { TrainerNoteStatus } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TrainerStatusChip } from '../../../components/TrainerStatusChip';
import { trainerNoteCopy } from '../../../i18n/students';
import { trainerStatusCopy } from '../../../i18n/trainerStatus';
import { radii, spacing } from '../../../theme';

export function ParentPreview({ status }: { status: TrainerNoteStatus }): ReactNode {
  return (
    <Card tone="accent" style={styles.frame}>
      <Text role="heading" variant="label" color="accentText">
        {trainerNoteCopy.parentPreview}
      </Text>
      <Card aria-live="polite" style={styles.preview}>
        <TrainerStatusChip status={status} />
        <Text>{trainerStatusCopy[status].parentSentence}</Text>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, padding: spacing.md },
  preview: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
});
