import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorToken } from '../../../theme';

const BEAD_COUNT = 33;
const BEAD_INDEXES = Array.from({ length: BEAD_COUNT }, (_, index) => index);

// Each bead is a memoized view, so that a tap redraws two beads and not the whole ring.
const Bead = memo(function Bead({
  index,
  ringSize,
  color,
}: {
  index: number;
  ringSize: number;
  color: ColorToken;
}): ReactNode {
  const { colors } = useTheme();
  const angle = ((index + 0.5) / BEAD_COUNT) * 2 * Math.PI;
  const size = ringSize * (color === 'accent' ? 0.082 : 0.066);
  const radius = ringSize * 0.459;
  const centerOffset = (ringSize - size) / 2;
  return (
    <View
      style={[
        styles.bead,
        {
          width: size,
          height: size,
          left: centerOffset + radius * Math.sin(angle),
          top: centerOffset - radius * Math.cos(angle),
          backgroundColor: colors[color],
        },
      ]}
    />
  );
});

/** The ring is full when `count` reaches `target`. */
export function BeadRing({
  size,
  count,
  target,
}: {
  size: number;
  count: number;
  target: number;
}): ReactNode {
  const filledCount = Math.ceil((count * BEAD_COUNT) / target);

  function getBeadColor(index: number): ColorToken {
    if (index >= filledCount) {
      return 'disabled';
    }
    return index === filledCount - 1 && count < target ? 'accent' : 'primary';
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {BEAD_INDEXES.map(index => (
        <Bead key={index} index={index} ringSize={size} color={getBeadColor(index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bead: { position: 'absolute', borderRadius: radii.pill },
});
