import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';
import {
  Camel,
  Dune,
  Ground,
  Hill,
  Moon,
  Palm,
  Sheep,
  Shrub,
  Star,
  Sun,
  Tent,
  Tree,
  Well,
} from '../../../components/art/sceneShapes';
import type { SeerahScene } from '../../../utils/seerahScenes';

/** No drawing shows a person or a face. The subject is central, because a thumbnail crops the sides. */
const DRAWINGS: Record<SeerahScene, ReactNode> = {
  desert: (
    <>
      <Sun x={78} y={44} />
      <Dune x={70} y={106} />
      <Dune x={140} y={106} scale={0.9} />
      <Ground />
      <Palm x={122} y={110} />
      <Shrub x={62} y={112} />
    </>
  ),
  makkah: (
    <>
      <Sun x={112} y={30} />
      <Hill x={57} y={106} />
      <Hill x={150} y={106} scale={0.82} />
      <Ground />
      <Path d="M76 70l28 4v38l-28-5Z" fill="#2B3646" />
      <Path d="M104 74l22-5v37l-22 6Z" fill="#121A26" />
      <Path d="M76 70l23-4l27 3l-22 5Z" fill="#465469" />
      <Path d="M76 77l28 4l22-5v4l-22 5l-28-4ZM92 91l7 1v14l-7-1Z" fill="#E9C468" />
      <Shrub x={40} y={110} />
      <Shrub x={160} y={111} scale={0.8} />
    </>
  ),
  childhood: (
    <>
      <Sun x={128} y={34} />
      <Dune x={58} y={106} scale={0.9} />
      <Dune x={138} y={106} />
      <Ground />
      <Palm x={42} y={108} scale={0.9} />
      <Tent x={94} y={110} scale={1.4} />
      <Sheep x={154} y={113} scale={0.9} />
    </>
  ),
  pasture: (
    <>
      <Sun x={66} y={32} />
      <Hill x={48} y={106} scale={0.7} />
      <Ground />
      <Tree x={124} y={106} scale={1.25} />
      <Sheep x={62} y={112} scale={1.1} />
      <Sheep x={100} y={115} scale={1.25} />
      <Sheep x={152} y={112} scale={0.8} />
      <Shrub x={180} y={110} scale={0.7} />
    </>
  ),
  caravan: (
    <>
      <Sun x={84} y={30} />
      <Dune x={134} y={106} />
      <Ground />
      <Camel x={38} y={110} />
      <Camel x={96} y={112} scale={1.35} />
      <Camel x={162} y={110} scale={1.1} />
    </>
  ),
  cave: (
    <>
      <Moon x={146} y={24} />
      <Hill x={40} y={106} scale={0.6} />
      <Hill x={162} y={106} scale={0.6} />
      <Hill x={98} y={106} scale={1.4} />
      <Ground />
      <Circle cx={96} cy={56} r={22} fill="#F6DE9A" opacity={0.35} />
      <Path d="M82 68q1-24 14-27q13 4 15 27Z" fill="#6E4423" />
      <Path d="M89 68q1-15 7-18q7 4 8 18Z" fill="#F6DE9A" />
      <Path
        d="M96 73q-20 8-6 13t-10 14"
        fill="none"
        stroke="#E6C892"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  ),
  hill: (
    <>
      <Sun x={126} y={44} scale={1.4} />
      <Hill x={152} y={106} scale={0.6} />
      <Hill x={88} y={106} scale={1.15} />
      <Ground />
      <Shrub x={56} y={112} />
      <Shrub x={140} y={111} scale={0.7} />
    </>
  ),
  sea: (
    <>
      <Sun x={152} y={32} />
      <Path d="M12 100q22-12 44-5q22-9 44-2q22-7 44 2q22-7 44 5v8H12Z" fill="#7CCBE8" />
      <Path d="M99 26h3v62h-3Z" fill="#6E4423" />
      <Path d="M56 74L122 10q16 36 6 68Z" fill="#FFF8E6" />
      <Path d="M122 10q2 38-14 67l10 1q11-32 4-68Z" fill="#C8654A" />
      <Path d="M48 78q52 14 102 0q-6 20-22 28H74q-18-8-26-28Z" fill="#9C6335" />
      <Path d="M53 87q47 12 93 0l-2 4q-44 11-88 0Z" fill="#E9C468" />
      <Path
        d="M1 107q14-12 33-5q16 5 33-1q16 7 33 0q16 7 33 0q16 6 33 1q19-7 33 5q-9 11-99 11T1 107Z"
        fill="#3F9CCB"
      />
    </>
  ),
  orchard: (
    <>
      <Sun x={140} y={28} scale={0.8} />
      <Hill x={54} y={106} scale={0.9} />
      <Ground />
      <Tree x={98} y={106} scale={1.25} />
      <Tree x={158} y={106} scale={0.8} />
      <Path
        d="M74 60h11l-5 13ZM112 60h11l-6 13ZM168 77h8l-4 9Z"
        fill="#8A66C9"
        stroke="#8A66C9"
        strokeWidth={5}
        strokeDasharray="0.1 4.5"
        strokeLinecap="round"
      />
      <Path d="M34 96h48v14H34ZM116 96h56v14h-56Z" fill="#CFC5B1" />
      <Shrub x={62} y={113} />
      <Shrub x={140} y={113} scale={0.8} />
    </>
  ),
  nightJourney: (
    <>
      <Moon x={68} y={26} />
      <Star x={134} y={16} scale={2} />
      <Star x={160} y={42} />
      <Star x={32} y={50} />
      <Path
        d="M14 96Q30 62 76 54t52-28"
        fill="none"
        stroke="#F6DE9A"
        strokeWidth={2.5}
        strokeDasharray="0.1 7"
        strokeLinecap="round"
      />
      <Ground />
      <Path
        d="M54 110V68h6v4h5v-4h6v12h15V62h6v4h5v-4h6v4h5v-4h6v18h15V68h6v4h5v-4h6v42Z"
        fill="#CFC5B1"
      />
      <Path
        d="M92 110V92a8 8 0 0 1 16 0v18ZM60 90v-8q3-5 6 0v8ZM134 90v-8q3-5 6 0v8Z"
        fill="#E8A33D"
      />
      <Tree x={170} y={109} scale={0.55} />
    </>
  ),
  nightCamp: (
    <>
      <Moon x={104} y={26} />
      <Hill x={54} y={106} scale={0.95} />
      <Hill x={148} y={106} scale={0.9} />
      <Ground />
      <Tent x={42} y={108} scale={0.7} />
      <Tent x={160} y={108} scale={0.7} />
      <Tent x={100} y={113} scale={1.2} />
    </>
  ),
  hijrah: (
    <>
      <Moon x={84} y={26} />
      <Star x={128} y={30} />
      <Dune x={52} y={106} scale={0.8} />
      <Dune x={104} y={106} scale={1.55} />
      <Ground />
      <Palm x={166} y={108} scale={0.85} />
      <Palm x={184} y={110} scale={0.55} />
      <Camel x={68} y={113} scale={1.05} />
      <Camel x={118} y={113} scale={1.05} />
    </>
  ),
  madinah: (
    <>
      <Sun x={92} y={30} />
      <Ground />
      <Palm x={34} y={108} />
      <Palm x={160} y={104} scale={1.1} />
      <Palm x={180} y={109} scale={0.7} />
      <Path d="M54 74h70v36H54Z" fill="#D2A56B" />
      <Path d="M124 74l22-3v35l-22 4Z" fill="#B57A45" />
      <Path d="M49 76l6-10h68l22-2l6 9l-27 3Z" fill="#9C6335" />
      <Path d="M81 110V93a8 8 0 0 1 16 0v17ZM63 86h7v9h-7ZM108 86h7v9h-7Z" fill="#6E4423" />
      <Path
        d="M60 68l-2 6M70 68l-1 6M80 68v6M90 68v6M100 68v6M110 68l1 6M119 68l1 6M60 103h9M108 102h10"
        stroke="#E6C892"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  ),
  wells: (
    <>
      <Sun x={136} y={30} scale={0.9} />
      <Dune x={62} y={106} scale={0.9} />
      <Dune x={140} y={106} scale={0.9} />
      <Ground />
      <Palm x={36} y={108} scale={0.85} />
      <Well x={96} y={112} scale={1.35} />
      <Well x={160} y={109} scale={0.6} />
    </>
  ),
  uhud: (
    <>
      <Sun x={136} y={26} scale={0.9} />
      <Path d="M6 106l22-46l16-6l14-20l20 10l20-18l22 22l18-4l20 22l14 2l22 38Z" fill="#C27D5A" />
      <Path
        d="M98 26l22 22l18-4l20 22l14 2l22 38h-84l6-30l-16-20ZM58 34l20 10l-6 26l8 36H56l8-40Z"
        fill="#9E5B41"
      />
      <Dune x={78} y={104} scale={0.7} />
      <Ground />
      <Palm x={142} y={112} scale={0.55} />
      <Palm x={166} y={110} scale={0.45} />
    </>
  ),
  trench: (
    <>
      <Sun x={62} y={30} scale={0.8} />
      <Palm x={134} y={82} scale={0.8} />
      <Palm x={46} y={86} scale={0.5} />
      <Path d="M66 82V62h22V52h28v30Z" fill="#D2A56B" />
      <Path d="M97 80V68q5-7 10 0v12ZM73 67h6v7h-6Z" fill="#6E4423" />
      <Path d="M1 108q14-30 99-30t99 30q-9 10-99 10T1 108Z" fill="#E6C892" />
      <Path d="M18 97q82-18 164 0l6 11q-88-8-176 0Z" fill="#B57A45" />
      <Path d="M24 103q76-12 152 0l12 5q-88-2-176 0Z" fill="#6E4423" />
      <Dune x={58} y={116} scale={0.3} />
      <Dune x={140} y={116} scale={0.36} />
    </>
  ),
  treeCamp: (
    <>
      <Sun x={154} y={30} scale={0.8} />
      <Ground />
      <Tree x={98} y={110} scale={1.45} />
      <Tent x={44} y={110} scale={0.95} />
      <Tent x={152} y={111} />
    </>
  ),
  arafah: (
    <>
      <Sun x={100} y={48} scale={1.7} />
      <Path d="M30 106q10-22 28-26q8-20 26-20q16-12 32 0q20 2 26 20q20 6 28 26Z" fill="#B9AE9A" />
      <Path
        d="M116 60q20 2 26 20q20 6 28 26h-60q14-22 6-46ZM58 80q16 2 22 22h-6q-2-14-16-22ZM84 60q14 6 16 22h-5q0-14-11-22Z"
        fill="#988C78"
      />
      <Ground />
      <Tent x={28} y={109} scale={0.55} />
      <Tent x={68} y={114} scale={0.65} />
      <Tent x={132} y={114} scale={0.65} />
      <Tent x={172} y={109} scale={0.55} />
    </>
  ),
};

export function SceneArt({ scene, width }: ArtProps & { scene: SeerahScene }): ReactNode {
  return (
    <ArtCanvas width={width} viewBoxHeight={120}>
      {DRAWINGS[scene]}
    </ArtCanvas>
  );
}
