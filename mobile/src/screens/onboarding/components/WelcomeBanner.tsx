import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GateArt } from '../../../components/art/GateArt';
import { SceneCard } from '../../../components/SceneCard';
import { spacing, useWidthScale } from '../../../theme';

/** Below this window height the banner would push the roles out of view. */
const MIN_WINDOW_HEIGHT = 740;

export function WelcomeBanner(): ReactNode {
  const widthScale = useWidthScale();
  const { height } = useWindowDimensions();
  return (
    height >= MIN_WINDOW_HEIGHT && (
      <SceneCard contentStyle={styles.content}>
        <GateArt width={150 * widthScale} />
      </SceneCard>
    )
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingBottom: spacing.sm },
});
