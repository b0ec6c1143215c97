interface VerticalRange {
  top: number;
  height: number;
}

/** The offset nearest to `viewport.top` that shows `target`, or its start if it does not fit. */
export function calculateScrollOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minOffset = target.top + target.height - viewport.height;
  return Math.max(Math.min(Math.max(viewport.top, minOffset), target.top), 0);
}
