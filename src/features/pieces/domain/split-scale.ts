const SLOWEST_BAR_RATIO = 0.3;
const EQUAL_BAR_RATIO = 0.65;

/**
 * Returns a function from a split to a bar length between 0 and 1. The scale spans the range of
 * `splitsTenths`, so small differences are visible, and a faster split has a longer bar.
 */
export function createSplitScale(splitsTenths: number[]): (splitTenths: number) => number {
  const fastestTenths = Math.min(...splitsTenths);
  const rangeTenths = Math.max(...splitsTenths) - fastestTenths;
  if (rangeTenths === 0) {
    return () => EQUAL_BAR_RATIO;
  }
  return (splitTenths) =>
    1 - ((1 - SLOWEST_BAR_RATIO) * (splitTenths - fastestTenths)) / rangeTenths;
}
