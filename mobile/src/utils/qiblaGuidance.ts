import { calculateShortestTurn } from './compassHeading';

const ALIGNMENT_ENTRY_DEGREES = 4;
/** Wider than the entry angle, so that sensor noise at the boundary does not repeat the haptic. */
const ALIGNMENT_EXIT_DEGREES = 8;
const SLIGHT_TURN_DEGREES = 35;

export type QiblaGuidance = 'left' | 'slight_left' | 'aligned' | 'slight_right' | 'right';

export function getQiblaGuidance(
  trueHeading: number,
  bearing: number,
  wasAligned: boolean,
): QiblaGuidance {
  const turnDegrees = calculateShortestTurn(trueHeading, bearing);
  if (Math.abs(turnDegrees) <= (wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES)) {
    return 'aligned';
  }
  if (Math.abs(turnDegrees) <= SLIGHT_TURN_DEGREES) {
    return turnDegrees > 0 ? 'slight_right' : 'slight_left';
  }
  return turnDegrees > 0 ? 'right' : 'left';
}
