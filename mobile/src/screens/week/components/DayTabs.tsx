import { DAY_INDEXES } from '@faseela/domain';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { weekCopy } from '../../../i18n/week';
import { createThemedStyles, radii, sizes } from '../../../theme';

interface DayTabsProps {
  selectedDayIndex: number;
  todayIndex?: number;
  isDayFinished: (dayIndex: number) => boolean;
  onSelect: (dayIndex: number) => void;
}

export function DayTabs({
  selectedDayIndex,
  todayIndex,
  isDayFinished,
  onSelect,
}: DayTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={weekCopy.days} style={styles.tabs}>
      {DAY_INDEXES.map(dayIndex => {
        const isSelected = dayIndex === selectedDayIndex;
        const isFinished = isDayFinished(dayIndex);
        const unselectedColor = isFinished ? 'accentText' : 'textSecondary';
        const color = isSelected ? 'onPrimary' : unselectedColor;
        return (
          <Pressable
            key={dayIndex}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              isFinished ? weekCopy.formatFinishedDay(dayIndex) : weekCopy.formatDay(dayIndex)
            }
            onPress={() => onSelect(dayIndex)}
            style={({ pressed }) => [styles.target, pressed && styles.pressedTarget]}
          >
            <View
              style={[
                styles.tab,
                isFinished && styles.finishedTab,
                dayIndex === todayIndex && styles.todayTab,
                isSelected && styles.selectedTab,
              ]}
            >
              <Text variant="badge" color={color} maxFontSizeMultiplier={1.4}>
                {weekCopy.day}
              </Text>
              <View style={styles.value}>
                {isFinished ? (
                  <Icon glyph="check" size={16} color={color} />
                ) : (
                  <Text variant="subheading" color={color}>
                    {dayIndex}
                  </Text>
                )}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // On a 320-point screen seven touch targets extend equally into both gutters.
  tabs: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -3 },
  target: { flex: 1, minWidth: sizes.touchTarget, paddingHorizontal: 3 },
  pressedTarget: { transform: [{ translateY: 2 }] },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  finishedTab: { borderColor: colors.accentContainer, backgroundColor: colors.accentContainer },
  todayTab: { borderWidth: 2, borderColor: colors.primary },
  selectedTab: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: `0 ${sizes.raisedEdge}px 0 ${colors.primaryShadow}`,
  },
  value: { minHeight: 22, justifyContent: 'center' },
}));
