import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isTextLarge && styles.wrappingTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isTextLarge ? styles.contentWidth : styles.equalWidth,
              isSelected && styles.selectedSegment,
              pressed && styles.pressedSegment,
            ]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'primary' : 'textPrimary'}
              align="center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.disabled,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, maxWidth: '100%' },
  selectedSegment: { backgroundColor: colors.surface },
  pressedSegment: { opacity: 0.7 },
}));
