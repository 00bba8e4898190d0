import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { useThemeColors } from '@core/theme';
import { Text } from '@shared/components';
import { groupThousands, mergeClassNames } from '@shared/utils';

import { countCharacters, getMaxNotesLength } from '../domain/piece-schema';
import { useEditor } from '../hooks/use-editor';
import { focusField } from '../state/focus-actions';
import { FieldError } from './field-error';
import { useFormScroll } from './form-scroll-view';

const COUNTER_THRESHOLD = 800;

export function NotesField(): ReactElement {
  const editor = useEditor();
  const colors = useThemeColors();
  const { keepInputVisible } = useFormScroll();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref: registerInput, value: notes, onChange },
    fieldState,
  } = useController({ control: editor.form.control, name: 'notes' });
  const characterCount = countCharacters(notes);
  const maxLength = getMaxNotesLength(editor.editedPiece);

  useImperativeHandle(registerInput, () => inputRef.current);
  useEffect(
    () => (isFocused ? keepInputVisible(inputRef.current) : undefined),
    [isFocused, keepInputVisible],
  );

  function handleFocus(): void {
    focusField(editor, null);
    setIsFocused(true);
  }

  // The input has no maxLength, which would silently cut pasted text.
  function handleChangeText(text: string): void {
    onChange(text);
    if (fieldState.invalid || countCharacters(text) > maxLength) {
      void editor.form.trigger('notes');
    }
  }

  return (
    <View>
      <TextInput
        ref={inputRef}
        aria-label="Notes"
        placeholder="Notes"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        multiline
        textAlignVertical="top"
        value={notes}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        className={mergeClassNames(
          'max-h-36 min-h-[72px] rounded-[20px] border bg-card px-4 py-3 font-body text-[16px] text-foreground outline-none',
          isFocused ? 'border-accent' : 'border-border',
          fieldState.invalid && 'border-error',
        )}
      />
      <View className="flex-row items-center gap-2">
        <FieldError fields={['notes']} className="shrink" />
        {characterCount >= COUNTER_THRESHOLD && (
          <Text variant="caption" className="ml-auto px-1 pt-2">
            {`${groupThousands(characterCount)} / ${groupThousands(maxLength)}`}
          </Text>
        )}
      </View>
    </View>
  );
}
