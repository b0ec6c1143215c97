import { getStageNumber, WEEKS_PER_STAGE } from '@faseela/domain';
import type { ComponentType, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';
import { GateArt } from '../../../components/art/GateArt';
import { LanternArt } from '../../../components/art/LanternArt';
import { OasisArt } from '../../../components/art/OasisArt';
import { PalmBranchesArt } from '../../../components/art/PalmBranchesArt';
import { PalmFruitArt } from '../../../components/art/PalmFruitArt';
import { PalmRootsArt } from '../../../components/art/PalmRootsArt';
import { PalmShootsArt } from '../../../components/art/PalmShootsArt';
import { Dune, Ground, Palm, Shrub, Tent, Tree, Well } from '../../../components/art/sceneShapes';

function createScenery(drawing: ReactNode): ComponentType<ArtProps> {
  return function Scenery({ width }: ArtProps): ReactNode {
    return (
      <ArtCanvas width={width} viewBoxHeight={170}>
        <Ground y={158} />
        {drawing}
      </ArtCanvas>
    );
  };
}

const DuneArt = createScenery(<Dune x={100} y={158} scale={1.6} />);
const TentArt = createScenery(
  <>
    <Palm x={146} y={156} scale={1.9} />
    <Tent x={82} y={160} scale={2.4} />
  </>,
);
const ShrubArt = createScenery(<Shrub x={98} y={158} scale={6} />);
const WellArt = createScenery(
  <>
    <Well x={96} y={158} scale={2.6} />
    <Shrub x={166} y={162} scale={2} />
  </>,
);
const SeedlingsArt = createScenery(
  <>
    <Shrub x={42} y={158} scale={2.6} />
    <Shrub x={100} y={162} scale={4.4} />
    <Shrub x={158} y={158} scale={2.6} />
  </>,
);
const TreeArt = createScenery(<Tree x={100} y={160} scale={2.4} />);
const GroveArt = createScenery(
  <>
    <Palm x={42} y={158} scale={1.4} />
    <Palm x={162} y={158} scale={1.5} />
    <Palm x={102} y={162} scale={2.1} />
  </>,
);
const FlowerArt = createScenery(
  <>
    <Shrub x={98} y={158} scale={5} />
    <Path d="M36 98h1M106 54h1M166 102h1" stroke="#E583A5" strokeWidth={46} strokeLinecap="round" />
    <Path d="M36 98h1M106 54h1M166 102h1" stroke="#F6DE9A" strokeWidth={16} strokeLinecap="round" />
  </>,
);
const DateBasketArt = createScenery(
  <>
    <Path
      d="M52 94l10-8M94 90h12M138 86l10 8M94 54l12-4"
      stroke="#B5571F"
      strokeWidth={24}
      strokeLinecap="round"
    />
    <Path
      d="M72 76l10-8M118 68l10 8M76 94h2M122 94h2M100 72v2"
      stroke="#E8A33D"
      strokeWidth={22}
      strokeLinecap="round"
    />
    <Path d="M34 98h132q-4 48-34 62H68q-30-14-34-62Z" fill="#B57A45" />
    <Path
      d="M34 100h132M52 122h96M66 142h68"
      stroke="#9C6335"
      strokeWidth={10}
      strokeLinecap="round"
    />
  </>,
);

/** One drawing per week. The second and fifth are small, because the path is near the edge there. */
const SCENERY_BY_STAGE = {
  1: [TentArt, DuneArt, OasisArt, PalmRootsArt, DuneArt, GateArt],
  2: [PalmShootsArt, ShrubArt, WellArt, SeedlingsArt, ShrubArt, GateArt],
  3: [PalmBranchesArt, FlowerArt, TreeArt, LanternArt, FlowerArt, GateArt],
  4: [PalmFruitArt, FlowerArt, DateBasketArt, GroveArt, DateBasketArt, GateArt],
};

/** The drawing beside a week's node, on the side opposite its label. */
export function PathScenery({ weekNumber, width }: ArtProps & { weekNumber: number }): ReactNode {
  const Art = SCENERY_BY_STAGE[getStageNumber(weekNumber)][(weekNumber - 1) % WEEKS_PER_STAGE];
  return Art && <Art width={width} />;
}
