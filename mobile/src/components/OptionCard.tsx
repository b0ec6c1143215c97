import type { ReactNode } from 'react';
import { radii } from '../theme';
import { CheckMark } from './CheckMark';
import { RaisedPressable } from './RaisedPressable';
import { RowContent, type RowContentProps } from './RowContent';

interface OptionCardProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One answer of a single-choice question. */
export function OptionCard({ isSelected, onPress, ...content }: OptionCardProps): ReactNode {
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      hasBorder
      surfaceColor={isSelected ? 'primaryContainer' : 'surface'}
      edgeColor={isSelected ? 'primary' : 'border'}
      borderRadius={radii.card}
    >
      <RowContent {...content} trailing={<CheckMark isChecked={isSelected} />} />
    </RaisedPressable>
  );
}
