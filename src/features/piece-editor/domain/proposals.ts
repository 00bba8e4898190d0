import {
  ESTIMATE_PREFIX,
  formatTime,
  getTotalDistance,
  getTotalDuration,
} from '@features/pieces/domain';

import type { FieldName } from './form-values';
import { getMeasurements, type PieceDraft } from './piece-draft';

/** The text that each field shows while it is blank. */
export type Proposals = Partial<Record<FieldName, string>>;

export function formatProposals(draft: PieceDraft): Proposals {
  const proposals: Proposals = {};
  if (draft.splitTenths !== null) {
    proposals.split = formatTime(draft.splitTenths);
  }
  if (draft.strokeRate !== null) {
    proposals.rate = String(draft.strokeRate);
  }
  const measurements = getMeasurements(draft);
  if (measurements) {
    proposals.totalTime = ESTIMATE_PREFIX + formatTime(getTotalDuration(measurements).value);
    proposals.totalDistance = ESTIMATE_PREFIX + String(getTotalDistance(measurements).value);
  }
  return proposals;
}
