import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { availabilityCopy } from '../../../i18n/availability';
import { spacing } from '../../../theme';

export interface RemovableTime {
  label: string;
  /** Names the day as well as the time. */
  description: string;
  onRemove: () => void;
}

export function RemovableTimes({ times }: { times: RemovableTime[] }): ReactNode {
  return (
    <View style={styles.times}>
      {times.map(({ label, description, onRemove }, index) => (
        <Button
          key={index}
          label={label}
          accessibilityLabel={availabilityCopy.removal.formatLabel(description)}
          icon="x"
          variant="secondary"
          size="small"
          onPress={onRemove}
          style={styles.time}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  time: { minWidth: '48%' },
});
