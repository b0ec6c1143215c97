import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GateArt } from '../../../components/art/GateArt';
import { SceneCard } from '../../../components/SceneCard';
import { spacing, useWidthScale } from '../../../theme';

export function WelcomeBanner(): ReactNode {
  const widthScale = useWidthScale();
  return (
    <SceneCard contentStyle={styles.content}>
      <GateArt width={150 * widthScale} />
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingBottom: spacing.sm },
});
