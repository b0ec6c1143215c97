import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dhikr } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useEnqueueAction, usePracticeState } from '../../../hooks/api/usePracticeState';
import { usePracticeCompletion } from '../../../hooks/usePracticeCompletion';
import { useShowToast, useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { spacing } from '../../../theme';
import { getDhikrCount, getDhikrTarget } from '../../../utils/dhikrProgress';
import { DhikrCounter } from './DhikrCounter';
import { DhikrText } from './DhikrText';
import { TargetSheet } from './TargetSheet';

interface DhikrPanelProps {
  dhikr: Dhikr;
  practiceItemId?: number;
  /** The count that the practice asks for. It replaces her own target until she edits that. */
  practiceTarget?: number;
}

export function DhikrPanel({ dhikr, practiceItemId, practiceTarget }: DhikrPanelProps): ReactNode {
  const [targetOverride, setTargetOverride] = useState(practiceTarget);
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const today = useToday();
  const ownTarget = usePracticeState(state => getDhikrTarget(state, dhikr));
  const canUndo = usePracticeState(state => getDhikrCount(state, dhikr, today) > 0);
  const enqueueAction = useEnqueueAction();
  const completePractices = usePracticeCompletion(practiceItemId);
  const showToast = useShowToast();
  const target = targetOverride ?? ownTarget;
  const dhikrId = dhikr.id;

  function handleUndo(): void {
    if (canUndo) {
      enqueueAction({ type: 'dhikr_undo', dhikrId });
    } else {
      showToast(tasbihCopy.nothingToUndo, 'info');
    }
  }

  function handleSaveTarget(newTarget: number): void {
    enqueueAction({ type: 'dhikr_target', dhikrId, target: newTarget });
    setTargetOverride(undefined);
    setIsEditingTarget(false);
  }

  return (
    <>
      <DhikrText dhikr={dhikr} />
      <DhikrCounter
        dhikr={dhikr}
        target={target}
        onCounted={count => completePractices({ type: 'tasbih', dhikrId, count, target })}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon={ArrowCounterClockwiseIcon}
          label={tasbihCopy.undo}
          onPress={handleUndo}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon={TargetIcon}
          label={tasbihCopy.formatTarget(target)}
          onPress={() => setIsEditingTarget(true)}
          style={styles.action}
        />
      </View>
      {isEditingTarget && (
        <TargetSheet
          target={target}
          onSave={handleSaveTarget}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '40%' },
});
