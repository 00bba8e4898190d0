import { isWithinLimit, LIMITS } from './limits';
import { parseInteger } from './parsing';

export const DRAG_RANGE_MESSAGE = `Drag ${LIMITS.dragFactor.rangeText}`;

/** Returns null if `text` is malformed or outside the limit. */
export function parseDragFactor(text: string): number | null {
  const dragFactor = parseInteger(text);
  return isWithinLimit(dragFactor, LIMITS.dragFactor) ? dragFactor : null;
}
