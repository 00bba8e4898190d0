import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useAppNavigation } from '@core/navigation';
import { ConfirmationSheet, type SheetHandle } from '@shared/components';

import { useEditor, useFormSelector } from '../hooks/use-editor';

/** Confirms any navigation that would discard changes, and returns to the list after a save. */
export function ExitGuard({ isSaved }: { isSaved: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { form, editedPiece } = useEditor();
  const sheetRef = useRef<SheetHandle>(null);
  const blockedActionRef = useRef<NavigationAction>(null);
  const [initialJson] = useState(() => JSON.stringify(form.getValues()));
  const hasChanges = useFormSelector((values) => JSON.stringify(values) !== initialJson);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    blockedActionRef.current = data.action;
    sheetRef.current?.present();
  });

  useEffect(() => {
    if (isSaved) {
      // The sheet is open if Cancel was tapped while the write was running.
      void sheetRef.current?.dismiss().then(() => navigation.popToTop());
    }
  }, [isSaved, navigation]);

  function discardChanges(): void {
    if (blockedActionRef.current) {
      navigation.dispatch(blockedActionRef.current);
    }
  }

  return (
    <ConfirmationSheet
      ref={sheetRef}
      title={editedPiece ? 'Discard your changes?' : 'Discard this piece?'}
      message={editedPiece ? 'The piece stays as it was.' : "What you typed hasn't been saved."}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={discardChanges}
    />
  );
}
