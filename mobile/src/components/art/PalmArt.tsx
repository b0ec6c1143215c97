import type { StageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import type { ArtProps } from './ArtCanvas';
import { PalmBranchesArt } from './PalmBranchesArt';
import { PalmFruitArt } from './PalmFruitArt';
import { PalmRootsArt } from './PalmRootsArt';
import { PalmShootsArt } from './PalmShootsArt';

export const PALM_ART_BY_STAGE = {
  1: PalmRootsArt,
  2: PalmShootsArt,
  3: PalmBranchesArt,
  4: PalmFruitArt,
};

export function PalmArt({
  stageNumber,
  width,
}: ArtProps & { stageNumber: StageNumber }): ReactNode {
  const StageArt = PALM_ART_BY_STAGE[stageNumber];
  return <StageArt width={width} />;
}
