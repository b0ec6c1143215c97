import type { ReactNode } from 'react';
import type { Dhikr } from '../../../api/generated';
import { Notice } from '../../../components/Notice';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { isDhikrDone } from '../../../utils/dhikrProgress';
import { DhikrRow } from './DhikrRow';

interface NextDhikrRowProps {
  adhkar: readonly Dhikr[];
  currentDhikr: Dhikr;
  onSelect: (dhikrId: string) => void;
}

/** Offers the next dhikr in the list that is not done, continuing from the top after the last. */
export function NextDhikrRow({ adhkar, currentDhikr, onSelect }: NextDhikrRowProps): ReactNode {
  const today = useToday();
  const currentIndex = adhkar.indexOf(currentDhikr);
  const otherAdhkar = [...adhkar.slice(currentIndex + 1), ...adhkar.slice(0, currentIndex)];
  const nextDhikr = usePracticeState(state =>
    otherAdhkar.find(dhikr => !isDhikrDone(state, dhikr, today)),
  );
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
