import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useThemeColors } from '@core/theme';
import { Button, MenuItem, Sheet, type SheetHandle, Text } from '@shared/components';
import { formatCount } from '@shared/utils';

import { useDeleteAllData } from '../hooks/use-delete-all-data';

const CONFIRMATION_WORD = 'DELETE';
const INPUT_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteAllDataItem({ pieceCount }: { pieceCount: number }): ReactElement {
  const colors = useThemeColors();
  const deleteAllData = useDeleteAllData();
  const sheetRef = useRef<SheetHandle>(null);
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  function openSheet(): void {
    setTypedText('');
    sheetRef.current?.present();
  }

  async function confirmDeletion(): Promise<void> {
    await sheetRef.current?.dismiss();
    deleteAllData();
  }

  return (
    <>
      <MenuItem label="Delete all data" icon={Trash2} isDestructive onPress={openSheet} />
      <Sheet ref={sheetRef} title="Delete all data?">
        <Text className="text-muted">
          {`This removes ${formatCount(pieceCount, 'piece')}, your personal bests and your settings from this phone. It can't be undone.`}
        </Text>
        <Text variant="label" className="pb-1.5 pt-4">
          {INPUT_LABEL}
        </Text>
        <TextInput
          aria-label={INPUT_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          selectionColor={colors.accent}
          className="min-h-[52px] rounded-2xl border-2 border-border px-4 font-display text-[18px] text-foreground outline-none focus:border-accent"
        />
        {/* In the content, because a sheet's footer stays behind the keyboard. */}
        <View className="flex-row gap-2 pb-2 pt-4">
          <Button
            label="Cancel"
            variant="secondary"
            className="grow"
            onPress={() => sheetRef.current?.dismiss()}
          />
          <Button
            label="Delete everything"
            variant="destructive"
            className="grow"
            disabled={!isConfirmed}
            onPress={confirmDeletion}
          />
        </View>
      </Sheet>
    </>
  );
}
