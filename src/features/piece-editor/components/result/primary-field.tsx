import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateWatts, PanelCaption, PanelRow, usePersonalBests } from '@features/pieces';
import { ErrorMessage } from '@shared/components';

import { getMeasurements, type PieceDraft } from '../../domain/piece-draft';
import type { Proposals } from '../../domain/proposals';
import { compareWithPersonalBest } from '../../domain/result-hints';
import { useEditor, useFieldError } from '../../hooks/use-editor';
import { PanelField } from './panel-field';

const PRIMARY_FIELDS = {
  distance: { field: 'totalTime', hint: 'Just the digits: 6550 is 6:55.0' },
  time: { field: 'totalDistance', hint: 'The metres on the monitor' },
  interval: { field: 'split', hint: 'Just the digits: 1453 is 1:45.3' },
} as const;

interface PrimaryFieldProps {
  draft: PieceDraft;
  proposals: Proposals;
}

/** The large field, above its error, its comparison with the PB, its watts or a typing hint. */
export function PrimaryField({ draft, proposals }: PrimaryFieldProps): ReactElement {
  const { field, hint } = PRIMARY_FIELDS[draft.kind];
  const { editedPiece } = useEditor();
  const personalBests = usePersonalBests().data;
  const errorMessage = useFieldError([field]);
  const measurements = getMeasurements(draft);
  const comparison = personalBests && compareWithPersonalBest(draft, personalBests, editedPiece);
  const defaultText = measurements ? `${calculateWatts(measurements)} watts` : hint;

  return (
    <PanelRow>
      <PanelField field={field} proposal={proposals[field]} size="large" className="pb-3 pt-3.5">
        <View className="min-h-[18px] justify-center">
          {errorMessage === null ? (
            <PanelCaption {...(comparison ?? { text: defaultText, isPersonalBest: false })} />
          ) : (
            <ErrorMessage message={errorMessage} isOnPanel className="p-0" />
          )}
        </View>
      </PanelField>
    </PanelRow>
  );
}
