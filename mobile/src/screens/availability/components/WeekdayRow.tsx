import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { availabilityCopy } from '../../../i18n/availability';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { formatWeekday } from '../../../utils/sessionFormat';
import { RemovableTimes, type RemovableTime } from './RemovableTimes';

export function WeekdayRow({
  weekday,
  times,
}: {
  weekday: number;
  times: RemovableTime[];
}): ReactNode {
  const styles = useStyles();
  const hasTimes = times.length > 0;
  return (
    <View style={styles.row}>
      <View style={[styles.tile, hasTimes && styles.activeTile]}>
        <Text
          aria-label={formatWeekday(weekday, 'weekday')}
          variant="label"
          color={hasTimes ? 'primary' : 'textSecondary'}
        >
          {formatWeekday(weekday, 'shortWeekday')}
        </Text>
      </View>
      <View style={styles.content}>
        {hasTimes ? (
          <RemovableTimes times={times} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {availabilityCopy.noTimes}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  tile: {
    minWidth: 54,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.pathBackground,
  },
  activeTile: { backgroundColor: colors.primaryContainer },
  content: { flex: 1, alignSelf: 'center' },
}));
