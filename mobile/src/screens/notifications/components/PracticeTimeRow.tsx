import { set } from 'date-fns/set';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { TimePicker } from '../../../components/TimePicker';
import { notificationCopy } from '../../../i18n/notifications';
import type { TimeOfDay } from '../../../store/notificationStore';
import { formatDate } from '../../../utils/dateFormat';

interface PracticeTimeRowProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** A choice in the sheet applies at once, so closing the sheet discards nothing. */
export function PracticeTimeRow({ time, onChange }: PracticeTimeRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const title = notificationCopy.settings.practiceTime;
  const formattedTime = formatDate(set(new Date(0), time), 'time');
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={formattedTime}
        leading={<IconTile icon="bell" tone="accent" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet
          title={title}
          onClose={closeSheet}
          footer={<Button label={notificationCopy.settings.done} onPress={closeSheet} />}
        >
          <Text aria-live="polite" variant="display" color="primary" align="center">
            {formattedTime}
          </Text>
          <TimePicker
            hourRole="radio"
            selection={{ hours: [time.hours], minute: time.minutes }}
            onChange={({ hours, minute }) =>
              onChange({ hours: hours[0] ?? time.hours, minutes: minute })
            }
          />
        </BottomSheet>
      )}
    </>
  );
}
