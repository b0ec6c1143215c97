import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Dhikr } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { UndoButton } from '../../../components/UndoButton';
import { useEnqueueAction, usePracticeState } from '../../../hooks/api/usePracticeState';
import { usePracticeCompletion, usePracticeMatcher } from '../../../hooks/usePracticeCompletion';
import { useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { spacing } from '../../../theme';
import { getDhikrCount, getDhikrTarget } from '../../../utils/dhikrProgress';
import type { ToolResult } from '../../../utils/practiceMatching';
import { DhikrCounter } from './DhikrCounter';
import { DhikrText } from './DhikrText';
import { TargetSheet } from './TargetSheet';

/** A transliteration up to this length fits one line as a heading. */
const MAX_SHORT_TEXT_LENGTH = 26;
/** The ring's maximum size, as a fraction of the window's height. */
const RING_FRACTIONS = { shortText: 0.41, longText: 0.33 };

interface DhikrPanelProps {
  dhikr: Dhikr;
  practiceItemId?: number;
  /** The practice's targetCount. It overrides the saved target until the target is edited. */
  practiceTarget?: number;
}

export function DhikrPanel({ dhikr, practiceItemId, practiceTarget }: DhikrPanelProps): ReactNode {
  const [targetOverride, setTargetOverride] = useState(practiceTarget);
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const { width, height } = useWindowDimensions();
  const today = useToday();
  const target = usePracticeState(state => targetOverride ?? getDhikrTarget(state, dhikr));
  const canUndo = usePracticeState(state => getDhikrCount(state, dhikr, today) > 0);
  const isDone = usePracticeState(state => getDhikrCount(state, dhikr, today) >= target);
  const enqueueAction = useEnqueueAction();
  const listMatchingPractices = usePracticeMatcher(practiceItemId);
  const completePractices = usePracticeCompletion(practiceItemId);
  const dhikrId = dhikr.id;
  const isShortText = dhikr.transliteration.length <= MAX_SHORT_TEXT_LENGTH;
  const ringFraction = RING_FRACTIONS[isShortText ? 'shortText' : 'longText'];
  const createResult = (count: number): ToolResult => ({ type: 'tasbih', dhikrId, count, target });

  function saveTarget(newTarget: number): void {
    enqueueAction({ type: 'dhikr_target', dhikrId, target: newTarget });
    setTargetOverride(undefined);
    setIsEditingTarget(false);
  }

  return (
    <>
      <DhikrText dhikr={dhikr} isShort={isShortText} />
      <DhikrCounter
        dhikr={dhikr}
        target={target}
        ringSize={Math.min(width - 2 * spacing.gutter, height * ringFraction)}
        onCounted={count => completePractices(createResult(count))}
      />
      {isDone && listMatchingPractices(createResult(target)).length > 0 && (
        <Notice
          message={tasbihCopy.alreadyCounted}
          action={
            <TextButton
              label={tasbihCopy.tickPractice}
              onPress={() => completePractices(createResult(target))}
            />
          }
        />
      )}
      <View style={styles.actions}>
        <UndoButton
          onUndo={canUndo ? () => enqueueAction({ type: 'dhikr_undo', dhikrId }) : null}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon="target"
          label={tasbihCopy.formatTarget(target)}
          onPress={() => setIsEditingTarget(true)}
          style={styles.action}
        />
      </View>
      {isEditingTarget && (
        <TargetSheet
          target={target}
          onSave={saveTarget}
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
