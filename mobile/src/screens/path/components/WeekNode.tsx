import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RaisedPressable } from '../../../components/RaisedPressable';
import { Text } from '../../../components/Text';
import { commonCopy } from '../../../i18n/common';
import { pathCopy } from '../../../i18n/path';
import { radii } from '../../../theme';
import { DayRing, RING_SIZE } from '../art/DayRing';
import type { WeekRowData } from '../pathLayout';

const COLORS_BY_STATE = {
  closed: { surfaceColor: 'accent', edgeColor: 'accentShadow' },
  open: { surfaceColor: 'primary', edgeColor: 'primaryShadow' },
  locked: { surfaceColor: 'disabled', edgeColor: 'disabledShadow' },
} as const;

interface WeekNodeProps {
  week: WeekRowData;
  translateX: Animated.Value;
  onPress: () => void;
}

export function WeekNode({
  week: { weekNumber, title, state, daysFinished },
  translateX,
  onPress,
}: WeekNodeProps): ReactNode {
  const labelParts = [
    commonCopy.formatWeek(weekNumber),
    pathCopy.weekStates[state],
    title,
    state !== 'locked' && pathCopy.formatDaysFinished(daysFinished),
  ];

  return (
    <Animated.View style={[styles.frame, { transform: [{ translateX }] }]}>
      {state === 'open' && <DayRing weekNumber={weekNumber} daysFinished={daysFinished} />}
      <RaisedPressable
        {...COLORS_BY_STATE[state]}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        borderRadius={radii.pill}
        edgeHeight={7}
        surfaceStyle={styles.surface}
      >
        {state === 'closed' && <Icon glyph="check" size={26} color="onAccent" />}
        {state === 'locked' && <Icon glyph="lock-key" size={24} />}
        {state === 'open' && (
          <Text variant="heading" color="onPrimary" allowFontScaling={false}>
            {weekNumber}
          </Text>
        )}
      </RaisedPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  surface: { width: 70, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
});
