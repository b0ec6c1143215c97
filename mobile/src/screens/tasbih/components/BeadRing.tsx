import { memo, useMemo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles, radii } from '../../../theme';

const BEAD_COUNT = 33;
/** As fractions of the ring's size. */
const BEAD_SIZE_FRACTION = 0.066;
const RADIUS_FRACTION = 0.459;

type BeadState = 'empty' | 'current' | 'filled';

function listBeadFrames(ringSize: number): ViewStyle[] {
  const size = ringSize * BEAD_SIZE_FRACTION;
  const radius = ringSize * RADIUS_FRACTION;
  const centerOffset = (ringSize - size) / 2;
  return Array.from({ length: BEAD_COUNT }, (_, index) => {
    const angle = ((index + 0.5) / BEAD_COUNT) * 2 * Math.PI;
    return {
      width: size,
      height: size,
      left: centerOffset + radius * Math.sin(angle),
      top: centerOffset - radius * Math.cos(angle),
    };
  });
}

/** Memoized, so that a tap redraws two beads. Their frames are fixed, so it needs no layout. */
const Bead = memo(function Bead({
  frame,
  state,
}: {
  frame: ViewStyle;
  state: BeadState;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bead, styles[state], frame]} />;
});

interface BeadRingProps {
  size: number;
  count: number;
  target: number;
}

/** Positions its beads in a square parent of `size`. The ring is full when `count` is `target`. */
export function BeadRing({ size, count, target }: BeadRingProps): ReactNode {
  const frames = useMemo(() => listBeadFrames(size), [size]);
  const filledCount = Math.ceil((count * BEAD_COUNT) / target);

  function getBeadState(index: number): BeadState {
    if (index >= filledCount) {
      return 'empty';
    }
    return index === filledCount - 1 && count < target ? 'current' : 'filled';
  }

  return frames.map((frame, index) => (
    <Bead key={index} frame={frame} state={getBeadState(index)} />
  ));
}

const useStyles = createThemedStyles(colors => ({
  bead: { position: 'absolute', borderRadius: radii.pill },
  empty: { backgroundColor: colors.disabled },
  current: { backgroundColor: colors.accent, transform: [{ scale: 1.25 }] },
  filled: { backgroundColor: colors.primary },
}));
