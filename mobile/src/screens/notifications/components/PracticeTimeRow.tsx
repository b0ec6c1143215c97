import { set } from 'date-fns/set';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { notificationCopy } from '../../../i18n/notifications';
import type { TimeOfDay } from '../../../store/notificationStore';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';

const HOURS_PER_PERIOD = 12;
const CLOCK_HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MINUTE_OPTIONS = [0, 15, 30, 45];

const copy = notificationCopy.timePicker;

/** Each value is the first hour of the period. */
const PERIOD_OPTIONS = [
  { value: 0, label: copy.am },
  { value: HOURS_PER_PERIOD, label: copy.pm },
];

interface PracticeTimeProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

function TimeFields({ time, onChange }: PracticeTimeProps): ReactNode {
  const hourInPeriod = time.hours % HOURS_PER_PERIOD;
  const periodStart = time.hours - hourInPeriod;
  return (
    <>
      <SegmentedControl
        label={copy.period}
        options={PERIOD_OPTIONS}
        value={periodStart}
        onChange={start => onChange({ ...time, hours: start + hourInPeriod })}
      />
      <SectionHeader variant="label" title={copy.hour} />
      <View role="radiogroup" aria-label={copy.hour} style={styles.grid}>
        {CLOCK_HOURS.map(hour => (
          <ChoiceChip
            key={hour}
            label={String(hour)}
            accessibilityLabel={copy.formatHourLabel(hour)}
            isSelected={hour % HOURS_PER_PERIOD === hourInPeriod}
            style={styles.cell}
            onPress={() => onChange({ ...time, hours: periodStart + (hour % HOURS_PER_PERIOD) })}
          />
        ))}
      </View>
      <SectionHeader variant="label" title={copy.minute} />
      <View role="radiogroup" aria-label={copy.minute} style={styles.grid}>
        {MINUTE_OPTIONS.map(minutes => (
          <ChoiceChip
            key={minutes}
            label={`:${String(minutes).padStart(2, '0')}`}
            accessibilityLabel={copy.formatMinuteLabel(minutes)}
            isSelected={minutes === time.minutes}
            style={styles.cell}
            onPress={() => onChange({ ...time, minutes })}
          />
        ))}
      </View>
    </>
  );
}

/** A choice in the sheet applies at once, so closing the sheet discards nothing. */
export function PracticeTimeRow({ time, onChange }: PracticeTimeProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const title = notificationCopy.settings.practiceTime;
  const formattedTime = formatDate(set(new Date(0), time), 'time');
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={formattedTime}
        leading={<IconTile icon={BellIcon} tone="accent" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet
          title={title}
          onClose={closeSheet}
          footer={<Button label={copy.done} onPress={closeSheet} />}
        >
          <Text aria-live="polite" variant="display" color="primary" align="center">
            {formattedTime}
          </Text>
          <TimeFields time={time} onChange={onChange} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '21%' },
});
