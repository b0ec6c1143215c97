import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices, useShowToast } from '../hooks/useRuntime';
import { counterCopy } from '../i18n/counter';
import { Button } from './Button';

interface UndoButtonProps {
  /** Null when today's count is 0. */
  onUndo: (() => void) | null;
  style?: StyleProp<ViewStyle>;
}

/** Reverts the last tap of a CounterButton. */
export function UndoButton({ onUndo, style }: UndoButtonProps): ReactNode {
  const { haptics } = useServices();
  const showToast = useShowToast();

  function handlePress(): void {
    if (onUndo) {
      onUndo();
      haptics.playTap();
    } else {
      showToast(counterCopy.nothingToUndo, 'info');
    }
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon="arrow-counter-clockwise"
      label={counterCopy.undo}
      accessibilityLabel={counterCopy.undoLastTap}
      onPress={handlePress}
      style={style}
    />
  );
}
