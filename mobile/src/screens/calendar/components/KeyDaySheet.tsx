import type { LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListGroup } from '../../../components/ListGroup';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { calendarCopy } from '../../../i18n/calendar';
import { listNextKeyDays } from '../../../utils/keyDayDates';
import { KeyDayRow } from './KeyDayRow';

interface KeyDaySheetProps {
  onSelect: (startDate: LocalDate) => void;
  onClose: () => void;
}

export function KeyDaySheet({ onSelect, onClose }: KeyDaySheetProps): ReactNode {
  const today = useToday();
  const { hijriOffset } = useUser();
  return (
    <BottomSheet title={calendarCopy.yearTitle} onClose={onClose}>
      <ListGroup>
        {listNextKeyDays(today, hijriOffset).map(occurrence => (
          <KeyDayRow
            key={occurrence.keyDay.name}
            occurrence={occurrence}
            onPress={() => onSelect(occurrence.startDate)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
