import type { ReactNode } from 'react';
import type { Dhikr } from '../../../api/generated';
import { Notice } from '../../../components/Notice';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { findNextDhikr } from '../../../utils/dhikrProgress';
import { DhikrRow } from './DhikrRow';

interface NextDhikrRowProps {
  adhkar: readonly Dhikr[];
  currentDhikr: Dhikr;
  onSelect: (dhikrId: string) => void;
}

export function NextDhikrRow({ adhkar, currentDhikr, onSelect }: NextDhikrRowProps): ReactNode {
  const today = useToday();
  const nextDhikr = usePracticeState(state => findNextDhikr(state, adhkar, currentDhikr, today));
  return nextDhikr ? (
    <DhikrRow
      dhikr={nextDhikr}
      title={tasbihCopy.formatNext(nextDhikr.title)}
      onPress={() => onSelect(nextDhikr.id)}
    />
  ) : (
    <Notice variant="success" message={tasbihCopy.othersDone} />
  );
}
