import { DRAG_RANGE_MESSAGE, type ListFilter, parseDragFactor } from '@features/pieces/domain';

export interface DragRangeTexts {
  dragMin: string;
  dragMax: string;
}

type DragRangeResult =
  { range: Pick<ListFilter, 'dragMin' | 'dragMax'>; error: null } | { range: null; error: string };

/** Parses the two typed bounds. A blank bound is unbounded. */
export function parseDragRange(texts: DragRangeTexts): DragRangeResult {
  const hasInvalidBound = [texts.dragMin, texts.dragMax].some(
    (text) => text.trim() !== '' && parseDragFactor(text) === null,
  );
  if (hasInvalidBound) {
    return { range: null, error: DRAG_RANGE_MESSAGE };
  }

  const dragMin = parseDragFactor(texts.dragMin);
  const dragMax = parseDragFactor(texts.dragMax);
  if (dragMin !== null && dragMax !== null && dragMin > dragMax) {
    return { range: null, error: 'The minimum is above the maximum' };
  }
  return { range: { dragMin, dragMax }, error: null };
}
