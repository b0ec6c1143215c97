import { getStageNumber, WEEKS_PER_STAGE } from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GateArt } from '../../../components/art/GateArt';
import { LanternArt } from '../../../components/art/LanternArt';
import { OasisArt } from '../../../components/art/OasisArt';
import { PalmArt } from '../../../components/art/PalmArt';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** The drawing beside a week's node, on the side opposite its label. */
export function PathScenery({
  weekNumber,
  width,
}: {
  weekNumber: number;
  width: number;
}): ReactNode {
  const styles = useStyles();
  const stageNumber = getStageNumber(weekNumber);
  switch (weekNumber % WEEKS_PER_STAGE) {
    case 1:
      return <PalmArt stageNumber={stageNumber === 4 ? 4 : 3} width={width} />;
    case 3:
      return <OasisArt width={width} />;
    case 4:
      return stageNumber % 2 === 1 ? (
        <PalmArt stageNumber={4} width={width} />
      ) : (
        <LanternArt width={width} />
      );
    case 0:
      return <GateArt width={width} />;
    default:
      return (
        <View style={styles.dunes}>
          <View style={[styles.dune, { width }]} />
          <View style={[styles.dune, { width: width * 0.55 }]} />
        </View>
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  dunes: { gap: spacing.xs },
  dune: { height: 10, borderRadius: radii.pill, backgroundColor: colors.dune },
}));
