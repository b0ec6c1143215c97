import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSpringValue } from '../hooks/useSpringValue';
import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';

const SIZE = 30;
const BORDER_WIDTH = 2;

/** The indicator of a checkbox or radio. The enclosing control carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const progress = useSpringValue(isChecked ? 1 : 0);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });
  return (
    <View style={[styles.outline, isChecked && styles.checkedOutline]}>
      <Animated.View style={[styles.fill, { opacity: progress, transform: [{ scale }] }]}>
        <Icon glyph="check" size={16} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlBorder,
  },
  checkedOutline: { borderColor: colors.primary },
  fill: {
    width: SIZE,
    height: SIZE,
    margin: -BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
