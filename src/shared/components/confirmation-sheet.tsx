import { type ReactElement, type RefObject, useState } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet, type SheetHandle } from './sheet';
import { Text } from './text';

interface ConfirmationSheetProps {
  ref: RefObject<SheetHandle | null>;
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  /** Called once the sheet has been dismissed. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  ref,
  title,
  message,
  cancelLabel,
  confirmLabel,
  onConfirm,
}: ConfirmationSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsConfirming(true);
    await ref.current?.dismiss();
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <Sheet
      ref={ref}
      title={title}
      footer={
        <View className="flex-row gap-2">
          <Button
            label={cancelLabel}
            variant="secondary"
            className="flex-1"
            disabled={isConfirming}
            onPress={() => ref.current?.dismiss()}
          />
          <Button
            label={confirmLabel}
            variant="destructive"
            className="flex-1"
            disabled={isConfirming}
            onPress={handleConfirm}
          />
        </View>
      }
    >
      <Text className="pb-2 text-muted">{message}</Text>
    </Sheet>
  );
}
