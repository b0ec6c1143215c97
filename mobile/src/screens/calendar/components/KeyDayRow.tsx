import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { useToday } from '../../../hooks/useRuntime';
import { calendarCopy } from '../../../i18n/calendar';
import type { KeyDayOccurrence } from '../../../utils/keyDayDates';

const SINGLE_DAY_APPEARANCE = { icon: 'star', tone: 'accent' } as const;

interface KeyDayRowProps {
  occurrence: KeyDayOccurrence;
  onPress?: () => void;
}

export function KeyDayRow({ occurrence, onPress }: KeyDayRowProps): ReactNode {
  const today = useToday();
  const isSingleDay = occurrence.startDate === occurrence.endDate;
  return (
    <ListRow
      leading={<IconTile {...(isSingleDay ? SINGLE_DAY_APPEARANCE : TOOL_APPEARANCE.calendar)} />}
      overline={calendarCopy.formatKeyDayTiming(occurrence, today)}
      title={occurrence.keyDay.name}
      subtitle={calendarCopy.formatKeyDayDates(occurrence)}
      onPress={onPress}
    />
  );
}
