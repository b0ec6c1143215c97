import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import type { Dhikr } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useToday } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { tasbihCopy } from '../../../i18n/tasbih';
import { getDhikrCount, getDhikrTarget } from '../../../utils/dhikrProgress';

interface DhikrRowProps {
  dhikr: Dhikr;
  overline?: string;
  subtitle?: string;
  onPress: () => void;
}

export function DhikrRow({ dhikr, ...rowProps }: DhikrRowProps): ReactNode {
  const today = useToday();
  const count = usePracticeState(state => getDhikrCount(state, dhikr, today));
  const target = usePracticeState(state => getDhikrTarget(state, dhikr));
  return (
    <ListRow
      {...rowProps}
      variant="card"
      leading={<IconTile {...TOOL_APPEARANCE.tasbih} />}
      title={dhikr.title}
      trailing={
        count >= target ? (
          <Chip icon={CheckCircleIcon} label={tasbihCopy.done} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {commonCopy.formatFraction(count, target)}
          </Text>
        )
      }
    />
  );
}
