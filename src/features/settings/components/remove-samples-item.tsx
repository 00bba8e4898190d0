import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useRef } from 'react';

import { type PieceCounts, usePieceMutation } from '@features/pieces';
import { ConfirmationSheet, MenuItem, type SheetHandle, showToast } from '@shared/components';
import { formatCount } from '@shared/utils';

export function RemoveSamplesItem({ counts }: { counts: PieceCounts }): ReactElement {
  const { sampleCount, editedSampleCount } = counts;
  const sheetRef = useRef<SheetHandle>(null);
  const { mutate } = usePieceMutation((repository) => repository.deleteSamplePieces());

  function removeSamples(): void {
    mutate(undefined, {
      onSuccess: () => showToast(`Removed ${formatCount(sampleCount, 'sample piece')}`),
    });
  }

  return (
    <>
      <MenuItem
        label="Remove sample pieces"
        icon={Eraser}
        detail={sampleCount > 0 ? String(sampleCount) : 'None left'}
        disabled={sampleCount === 0}
        onPress={editedSampleCount > 0 ? () => sheetRef.current?.present() : removeSamples}
      />
      <ConfirmationSheet
        ref={sheetRef}
        title="Remove sample pieces?"
        message={`You edited ${formatCount(editedSampleCount, 'sample')}. Those edits are removed too. Your own pieces stay.`}
        cancelLabel="Cancel"
        confirmLabel="Remove"
        onConfirm={removeSamples}
      />
    </>
  );
}
