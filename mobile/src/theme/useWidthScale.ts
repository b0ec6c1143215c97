import { useWindowDimensions } from 'react-native';

const DESIGN_WIDTH = 390;
const MIN_SCALE = 0.8;
const MAX_SCALE = 1.15;

/** The factor by which illustrations are scaled for the window's width. Text is never scaled. */
export function useWidthScale(): number {
  return Math.min(Math.max(useWindowDimensions().width / DESIGN_WIDTH, MIN_SCALE), MAX_SCALE);
}
