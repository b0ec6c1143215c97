import { PRAYER_STATUSES, type Prayer, type PrayerStatus } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { prayerCopy } from '../../../i18n/prayer';
import { spacing } from '../../../theme';

interface StatusPickerProps {
  prayer: Prayer;
  status: PrayerStatus | null;
  onSelect: (status: PrayerStatus) => void;
}

export function StatusPicker({ prayer, status, onSelect }: StatusPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={prayerCopy.formatLogTitle(prayer)} style={styles.options}>
      {PRAYER_STATUSES.map(option => (
        <ChoiceChip
          key={option}
          label={prayerCopy.statusNames[option]}
          isSelected={option === status}
          onPress={() => onSelect(option)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: 72 },
});
