import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../theme';

const BEAD_COUNT = 33;
const BEAD_INDEXES = Array.from({ length: BEAD_COUNT }, (_, index) => index);
/** As fractions of the ring's size. */
const BEAD_SIZE_FRACTION = 0.066;
const CURRENT_BEAD_SIZE_FRACTION = 0.082;
const RADIUS_FRACTION = 0.459;

type BeadState = 'empty' | 'current' | 'filled';

interface BeadProps {
  index: number;
  ringSize: number;
  state: BeadState;
}

/** Memoized, so that a tap redraws two beads and not the whole ring. */
const Bead = memo(function Bead({ index, ringSize, state }: BeadProps): ReactNode {
  const styles = useStyles();
  const angle = ((index + 0.5) / BEAD_COUNT) * 2 * Math.PI;
  const size = ringSize * (state === 'current' ? CURRENT_BEAD_SIZE_FRACTION : BEAD_SIZE_FRACTION);
  const radius = ringSize * RADIUS_FRACTION;
  const centerOffset = (ringSize - size) / 2;
  const frame = {
    width: size,
    height: size,
    left: centerOffset + radius * Math.sin(angle),
    top: centerOffset - radius * Math.cos(angle),
  };
  return <View style={[styles.bead, styles[state], frame]} />;
});

interface BeadRingProps {
  size: number;
  count: number;
  target: number;
}

/** Positions its beads in a square parent of `size`. The ring is full when `count` is `target`. */
export function BeadRing({ size, count, target }: BeadRingProps): ReactNode {
  const filledCount = Math.ceil((count * BEAD_COUNT) / target);

  function getBeadState(index: number): BeadState {
    if (index >= filledCount) {
      return 'empty';
    }
    return index === filledCount - 1 && count < target ? 'current' : 'filled';
  }

  return BEAD_INDEXES.map(index => (
    <Bead key={index} index={index} ringSize={size} state={getBeadState(index)} />
  ));
}

const useStyles = createThemedStyles(colors => ({
  bead: { position: 'absolute', borderRadius: radii.pill },
  empty: { backgroundColor: colors.disabled },
  current: { backgroundColor: colors.accent },
  filled: { backgroundColor: colors.primary },
}));
