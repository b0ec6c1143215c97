import { useMemo, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StarShape } from '../../../components/art/StarShape';
import { qiblaCopy } from '../../../i18n/qibla';
import { overlayColors, spacing, useTheme } from '../../../theme';
import { CompassDial } from '../art/CompassDial';
import { CompassNeedle } from '../art/CompassNeedle';
import { KaabaMarker } from '../art/KaabaMarker';
import type { CompassStatus } from '../useQiblaCompass';

const MAX_WINDOW_HEIGHT_FRACTION = 0.43;
const MIN_TALL_WINDOW_HEIGHT = 750;

interface CompassFaceProps {
  heading: Animated.Value;
  bearing: number;
  status: CompassStatus;
}

export function CompassFace({ heading, bearing, status }: CompassFaceProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - spacing.xl, height * MAX_WINDOW_HEIGHT_FRACTION);
  const isAligned = status === 'aligned';
  const dialRotation = useMemo(
    () => heading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] }),
    [heading],
  );
  // Cancels the rotations of the dial and the needle, so that the Kaaba is always upright.
  const markerRotation = useMemo(
    () =>
      heading.interpolate({
        inputRange: [bearing, bearing + 360],
        outputRange: ['0deg', '360deg'],
      }),
    [heading, bearing],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={qiblaCopy.formatCompassLabel(bearing)}
      style={[styles.face, height >= MIN_TALL_WINDOW_HEIGHT && styles.tallWindowFace]}
    >
      {status !== 'unavailable' && (
        <Svg width={18} height={14} viewBox="0 0 18 14">
          <Path d="M0 0h18L9 14Z" fill={isAligned ? colors.primary : colors.textPrimary} />
        </Svg>
      )}
      <Animated.View
        style={[
          status === 'starting' && styles.startingDial,
          { transform: [{ rotate: dialRotation }] },
        ]}
      >
        <CompassDial width={size} isAligned={isAligned} />
        <View style={[StyleSheet.absoluteFill, styles.ornament]}>
          <StarShape size={size * 0.52} color={overlayColors.ornament} />
        </View>
        <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${bearing}deg` }] }]}>
          <CompassNeedle width={size} isAligned={isAligned} />
          <Animated.View style={[styles.marker, { transform: [{ rotate: markerRotation }] }]}>
            <KaabaMarker width={size * 0.14} />
          </Animated.View>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, so that the dial stays still when the calibration notice appears below it.
  face: {
    flexGrow: 1,
    alignItems: 'center',
    marginHorizontal: -spacing.gutter,
    // The corners of the rotated dial extend past the face.
    overflow: 'hidden',
  },
  marker: { position: 'absolute', top: 0, alignSelf: 'center' },
  startingDial: { opacity: 0.4 },
  tallWindowFace: { paddingTop: spacing.lg },
  ornament: { alignItems: 'center', justifyContent: 'center' },
});
