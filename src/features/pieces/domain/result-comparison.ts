import { formatDistance, formatSignedTimeDifference, formatTimeDifference } from './formatting';
import type { PieceResult } from './piece';

interface ResultComparison {
  measure: 'time' | 'distance' | 'split';
  /** Metres for `distance`, otherwise tenths. Positive when the result is better. */
  improvement: number;
}

/** A line of text about a result. `isPersonalBest` gives it the gold style. */
export interface ResultCaption {
  text: string;
  isPersonalBest: boolean;
}

/** Compares two results of one setup: by total when both have one, otherwise by split. */
export function compareResults(result: PieceResult, baseline: PieceResult): ResultComparison {
  if (
    result.kind === 'distance' &&
    result.durationTenths !== null &&
    baseline.durationTenths !== null
  ) {
    return { measure: 'time', improvement: baseline.durationTenths - result.durationTenths };
  }
  if (result.kind === 'time' && result.distanceM !== null && baseline.distanceM !== null) {
    return { measure: 'distance', improvement: result.distanceM - baseline.distanceM };
  }
  return { measure: 'split', improvement: baseline.splitTenths - result.splitTenths };
}

export function isBetterResult(result: PieceResult, baseline: PieceResult): boolean {
  return compareResults(result, baseline).improvement > 0;
}

/** "5.0 s faster", "34 m shorter", "0.6 s/500 m slower". Requires a non-zero `improvement`. */
export function formatComparison({ measure, improvement }: ResultComparison): string {
  if (measure === 'distance') {
    return `${formatDistance(Math.abs(improvement))} ${improvement > 0 ? 'further' : 'shorter'}`;
  }
  const unitSuffix = measure === 'split' ? '/500 m' : '';
  return `${formatTimeDifference(improvement)}${unitSuffix} ${improvement > 0 ? 'faster' : 'slower'}`;
}

/** "−5.0 s", "+34 m", "−0.6 s/500 m". Requires a positive `improvement`. */
export function formatImprovement({ measure, improvement }: ResultComparison): string {
  if (measure === 'distance') {
    return `+${formatDistance(improvement)}`;
  }
  return `${formatSignedTimeDifference(-improvement)}${measure === 'split' ? '/500 m' : ''}`;
}
