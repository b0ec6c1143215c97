import type { ReactNode } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { useSpringValue } from '../hooks/useSpringValue';
import { createThemedStyles, radii } from '../theme';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row that is one switch as a whole. It belongs inside a ListGroup. */
export function SwitchRow({
  value,
  onChange,
  disabled = false,
  ...content
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const translateX = useSpringValue(value ? THUMB_TRAVEL : 0);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent
        {...content}
        trailing={
          <View
            style={[styles.track, value && styles.activeTrack, disabled && styles.disabledTrack]}
          >
            <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pressed: { backgroundColor: colors.pathBackground },
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
