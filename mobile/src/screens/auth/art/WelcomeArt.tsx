import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { GradientFill } from '../../../components/art/GradientFill';
import { PalmArt } from '../../../components/art/PalmArt';
import { SkylineArt } from '../../../components/art/SkylineArt';
import { StarField } from '../../../components/art/StarField';
import { gradients, useTheme } from '../../../theme';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 440;
/** The scene's height from the top of the tall palm down, with room for the status bar. */
const SUBJECT_HEIGHT = 340;
const CLOUD_PATH = 'M0 26a15 15 0 0 1 17-15a17 17 0 0 1 31 0a14 14 0 0 1 22 15Z';

/** A young palm beside its mother, by day or by night. It shrinks when the keyboard opens. */
export function WelcomeArt(): ReactNode {
  const [height, setHeight] = useState(SCENE_HEIGHT);
  const { width } = useWindowDimensions();
  const { colors, isDark } = useTheme();
  const scale = Math.min(width / SCENE_WIDTH, height / SUBJECT_HEIGHT);
  const getPosition = (left: number, bottom: number): ViewStyle => ({
    position: 'absolute',
    left: width / 2 + (left - SCENE_WIDTH / 2) * scale,
    bottom: bottom * scale,
  });

  return (
    <View
      aria-hidden
      style={styles.scene}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <GradientFill stops={isDark ? gradients.night : gradients.day} />
      {isDark && <StarField />}
      <Svg
        width={SCENE_WIDTH * scale}
        height={SCENE_HEIGHT * scale}
        viewBox="0 0 390 440"
        style={getPosition(0, 0)}
      >
        <Circle cx={120} cy={268} r={64} fill="#FFF4D6" opacity={isDark ? 0.9 : 1} />
        <G fill="#FFFFFF" opacity={isDark ? 0.08 : 0.9}>
          <Path d={CLOUD_PATH} transform="translate(34 102)" />
          <Path d={CLOUD_PATH} transform="translate(290 76) scale(0.75)" />
        </G>
      </Svg>
      <View style={getPosition(18, 110)}>
        <SkylineArt width={200 * scale} color={isDark ? '#1B2C42' : '#E6B89C'} />
      </View>
      <Svg
        width={width}
        height={130 * scale}
        viewBox="0 0 390 130"
        preserveAspectRatio="none"
        style={styles.dunes}
      >
        <Path d="M0 16Q70 8 170 18T390 6V130H0Z" fill={colors.dune} />
        <Path d="M0 74Q110 44 230 58T390 50V130H0Z" fill={colors.pathBackground} />
        <Path d="M0 128Q195 96 390 128V131H0Z" fill={colors.background} />
      </Svg>
      <View style={getPosition(150, 40)}>
        <PalmArt stageNumber={4} width={250 * scale} />
      </View>
      <View style={getPosition(95, 34)}>
        <PalmArt stageNumber={1} width={128 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 96, overflow: 'hidden' },
  dunes: { position: 'absolute', bottom: -1 },
});
