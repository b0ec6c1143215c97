import { calculateScrollOffset } from '../../src/utils/scrollOffset';

describe('calculateScrollOffset', () => {
  it.each([
    ['keeps the offset for a visible target', 150, 50, 100],
    ['aligns a lower target with the bottom', 400, 50, 250],
    ['aligns a higher target with the top', 40, 50, 40],
    ['shows the start of a target that does not fit', 400, 300, 400],
    ['never returns a negative offset', -20, 50, 0],
  ])('%s', (_description, top, height, expectedOffset) => {
    expect(calculateScrollOffset({ top, height }, { top: 100, height: 200 })).toBe(expectedOffset);
  });
});
