import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@core/navigation';
import { formatTitle, usePieceMutation } from '@features/pieces';
import { Button, ConfirmationSheet, type SheetHandle, showToast } from '@shared/components';
import { formatDate } from '@shared/utils';

import type { PieceDetail } from '../domain/piece-detail';

function formatDeleteMessage({ piece, personalBestHistory }: PieceDetail): string {
  const isCurrentBest = personalBestHistory[0]?.piece.id === piece.id;
  const description = `${formatTitle(piece)} from ${formatDate(piece.performedAt)}`;
  return `${description}${isCurrentBest ? ', your current PB,' : ''} will be removed from your log. This can't be undone.`;
}

export function DetailActions({ detail }: { detail: PieceDetail }): ReactElement {
  const pieceId = detail.piece.id;
  const navigation = useAppNavigation();
  const sheetRef = useRef<SheetHandle>(null);
  const { mutate: deletePiece } = usePieceMutation(async (repository) => {
    await repository.deletePiece(pieceId);
    showToast('Piece deleted');
  });

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Duplicate setup"
          icon={Copy}
          className="flex-1 px-2"
          onPress={() => navigation.navigate('PieceEditor', { mode: 'duplicate', pieceId })}
        />
        <Button
          label="Delete"
          icon={Trash2}
          variant="destructiveOutline"
          onPress={() => sheetRef.current?.present()}
        />
      </View>
      <ConfirmationSheet
        ref={sheetRef}
        title="Delete this piece?"
        message={formatDeleteMessage(detail)}
        cancelLabel="Cancel"
        confirmLabel="Delete piece"
        onConfirm={deletePiece}
      />
    </>
  );
}
