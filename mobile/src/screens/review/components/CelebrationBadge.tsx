import type { StageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PalmArt } from '../../../components/art/PalmArt';
import { StarShape } from '../../../components/art/StarShape';
import { FadeIn } from '../../../components/FadeIn';
import { lightColors, overlayColors } from '../../../theme';

/** The approximate height of the text, the figures and the button together. */
const SURROUNDING_HEIGHT = 410;
const MIN_SIZE = 140;

/** A younger palm fills less of its canvas, so it is drawn larger and higher. */
const PALM_LAYOUT = {
  1: { width: 0.66, rise: 0.3 },
  2: { width: 0.6, rise: 0.2 },
  3: { width: 0.54, rise: 0.1 },
  4: { width: 0.48, rise: 0 },
};

export function CelebrationBadge({ stageNumber }: { stageNumber: StageNumber }): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.84, Math.max(height - SURROUNDING_HEIGHT, MIN_SIZE));
  const palmLayout = PALM_LAYOUT[stageNumber];
  return (
    <FadeIn durationMs={700} initialScale={0.6} style={styles.badge}>
      <StarShape size={size} color={overlayColors.ornament}>
        <StarShape size={size * 0.8} color={lightColors.accentContainer}>
          <View style={{ marginBottom: size * palmLayout.rise }}>
            <PalmArt stageNumber={stageNumber} width={size * palmLayout.width} />
          </View>
        </StarShape>
      </StarShape>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
