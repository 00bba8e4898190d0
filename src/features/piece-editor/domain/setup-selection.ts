import {
  formatDistance,
  formatDuration,
  formatRepeatedRows,
  type PieceKind,
  type Preset,
} from '@features/pieces/domain';

import { type FormValues, hasTypedResult } from './form-values';
import { formatReps } from './interval-builder';
import { parseForm } from './parsed-form';
import { derivePieceDraft } from './piece-draft';

/** A preset, or the kind of a custom setup. */
export type SetupSelection = Preset | PieceKind;

/** Changes the setup and keeps what still applies. Rows are kept if one has a typed result. */
export function applySetup(values: FormValues, selection: SetupSelection): FormValues {
  const isCustom = typeof selection === 'string';
  const kind = isCustom ? selection : selection.kind;
  const keepsRows =
    (kind === 'interval' && values.kind === 'interval') || values.rows.some(hasTypedResult);
  const rows = keepsRows ? values.rows : [];
  // The totals of a single piece would override the rows of a set, and the reverse.
  const keepsTotals = (kind === 'interval') === (values.kind === 'interval');
  const changedValues = {
    ...values,
    ...(!keepsTotals && { totalTime: '', totalDistance: '' }),
    kind,
    isTargetEditable: isCustom,
    rows,
    reps: formatReps(rows),
  };

  if (isCustom) {
    return changedValues;
  }
  return selection.kind === 'distance'
    ? { ...changedValues, distance: String(selection.distanceM) }
    : { ...changedValues, duration: formatDuration(selection.durationTenths) };
}

export function formatSetupLabel(values: FormValues): string {
  const { kind, distanceM, durationTenths, intervalRows } = derivePieceDraft(parseForm(values));
  if (kind === 'interval') {
    return formatRepeatedRows(intervalRows) ?? 'Intervals';
  }
  if (kind === 'distance') {
    return distanceM === null ? 'Custom distance' : formatDistance(distanceM);
  }
  return durationTenths === null ? 'Custom time' : formatDuration(durationTenths);
}
