import type { LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { KeyDay } from '../../../data/keyDays';
import { commonCopy } from '../../../i18n/common';
import { createThemedStyles, radii } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { formatHijriDayMonth, type HijriDate } from '../../../utils/hijriCalendar';

/** At a larger scale two digits are wider than a column of a 320-point screen. */
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  date: LocalDate;
  hijriDate: HijriDate;
  keyDays: readonly KeyDay[];
  isToday: boolean;
}

export function DayCell({ date, hijriDate, keyDays, isToday }: DayCellProps): ReactNode {
  const styles = useStyles();
  const isSingleKeyDay = keyDays.some(keyDay => keyDay.lastHijriDay === undefined);
  const labelParts = [
    isToday && commonCopy.today,
    formatDate(date, 'dayMonth'),
    formatHijriDayMonth(hijriDate),
    ...keyDays.map(keyDay => keyDay.name),
  ];
  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[
        styles.cell,
        keyDays.length > 0 && styles.periodCell,
        isSingleKeyDay && styles.keyDayCell,
        isToday && styles.todayCell,
      ]}
    >
      <Text
        variant="subheading"
        color={isSingleKeyDay ? 'onAccent' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
      <Text
        variant="badge"
        color={isSingleKeyDay ? 'onAccent' : 'purple'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {hijriDate.day}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  periodCell: { backgroundColor: colors.purpleContainer },
  keyDayCell: { backgroundColor: colors.accent },
  todayCell: { borderColor: colors.primary },
}));
