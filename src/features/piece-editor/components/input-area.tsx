import { type ReactElement, useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@shared/components';

import { type FieldName, isRowField, parseRowField } from '../domain/form-values';
import { useEditor, useFocusedField } from '../hooks/use-editor';
import { closeKeypad } from '../state/focus-actions';
import { WorkUnitControl } from './intervals/work-unit-control';
import { Keypad } from './keypad';

const MIN_BOTTOM_PADDING = 8;

function RowUnitBar({ field }: { field: FieldName }): ReactElement | null {
  if (!isRowField(field) || parseRowField(field).column !== 'work') {
    return null;
  }
  const label = `Row ${parseRowField(field).rowIndex + 1} unit`;

  return (
    <View className="flex-row items-center justify-between pb-1.5 pl-3">
      <Text variant="label">{label}</Text>
      <WorkUnitControl label={label} workField={field} className="w-40 border border-border" />
    </View>
  );
}

/** The area below the form: the keypad while a numeric field has focus, otherwise a Save button. */
export function InputArea({ onSave }: { onSave: () => void }): ReactElement {
  const editor = useEditor();
  const field = useFocusedField();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isKeypadOpen = field !== null;

  useEffect(() => {
    if (!isKeypadOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeKeypad(editor);
      return true;
    });
    return () => subscription.remove();
  }, [editor, isKeypadOpen]);

  if (!isKeypadOpen) {
    return (
      <View
        className="border-t border-border px-4 pt-2"
        style={{ paddingBottom: Math.max(keyboardHeight + MIN_BOTTOM_PADDING, insets.bottom) }}
      >
        <Button label="Save" onPress={onSave} />
      </View>
    );
  }
  return (
    <View
      className="border-t border-border bg-elevated px-2 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <RowUnitBar field={field} />
      <Keypad onSave={onSave} />
    </View>
  );
}
