import type { LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { KeyDay } from '../../../data/keyDays';
import { commonCopy } from '../../../i18n/common';
import { createThemedStyles, radii } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { getHijriMonthName, type HijriDate } from '../../../utils/hijriCalendar';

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
    `${hijriDate.day} ${getHijriMonthName(hijriDate.month)}`,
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
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(date, 'day')}
      </Text>
      <Text
        variant="badge"
        color={isSingleKeyDay ? 'onAccent' : 'purple'}
        maxFontSizeMultiplier={1.4}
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
