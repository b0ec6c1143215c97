import type { ReactNode } from 'react';
import type { Dhikr } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useToday } from '../../../hooks/useRuntime';
import { tasbihCopy } from '../../../i18n/tasbih';
import { getDhikrCount, getDhikrTarget } from '../../../utils/dhikrProgress';
import { ProgressRing } from '../art/ProgressRing';

interface DhikrRowProps {
  dhikr: Dhikr;
  title?: string;
  overline?: string;
  onPress: () => void;
}

export function DhikrRow({ dhikr, title = dhikr.title, ...rowProps }: DhikrRowProps): ReactNode {
  const today = useToday();
  const count = usePracticeState(state => getDhikrCount(state, dhikr, today));
  const target = usePracticeState(state => getDhikrTarget(state, dhikr));
  return (
    <ListRow
      {...rowProps}
      variant="card"
      leading={<ProgressRing fraction={count / target} />}
      title={title}
      subtitle={tasbihCopy.formatRowStatus(count, target, dhikr.occasion)}
    />
  );
}
