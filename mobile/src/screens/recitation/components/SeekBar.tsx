import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../../components/Text';
import { recitationCopy } from '../../../i18n/recitation';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { formatAudioTime } from '../../../utils/recordings';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  disabled?: boolean;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({
  positionSec,
  durationSec,
  disabled = false,
  onSeek,
}: SeekBarProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const clampPosition = (timeSec: number): number => Math.min(Math.max(timeSec, 0), durationSec);
  const getTouchPosition = ({ nativeEvent }: GestureResponderEvent): number =>
    clampPosition((nativeEvent.locationX / trackWidth) * durationSec);
  const displayedSec = dragPositionSec ?? clampPosition(positionSec);

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="badge" color="purple">
        {formatAudioTime(displayedSec)}
      </Text>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={recitationCopy.playbackPosition}
        aria-disabled={disabled}
        aria-valuetext={recitationCopy.formatPosition(displayedSec, durationSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
        }}
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => !disabled}
        // Together these stop the enclosing list from taking over a drag that drifts vertically.
        onResponderGrant={() => true}
        onResponderTerminationRequest={() => false}
        onResponderMove={event => setDragPositionSec(getTouchPosition(event))}
        onResponderTerminate={() => setDragPositionSec(null)}
        onResponderRelease={event => {
          setDragPositionSec(null);
          onSeek(getTouchPosition(event));
        }}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(displayedSec / durationSec) * 100}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <Text aria-hidden variant="badge" color="textSecondary">
        {formatAudioTime(durationSec)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  touchArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  // locationX is relative to the touched view, so the track must not receive touches.
  track: {
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
    pointerEvents: 'none',
  },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.purple },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.purple,
  },
}));
