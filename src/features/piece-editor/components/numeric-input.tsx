import { type ReactElement, useEffect, useRef } from 'react';
import {
  Platform,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_FIXED_LAYOUT_FONT_SCALE, TABULAR_NUMERALS, useThemeColors } from '@core/theme';
import { mergeClassNames } from '@shared/utils';

import { getDisplayedText, getFieldLabel } from '../domain/field-formats';
import type { FieldName } from '../domain/form-values';
import { classifyTextChange } from '../domain/text-changes';
import { useEditor, useFormSelector, useIsFieldFocused } from '../hooks/use-editor';
import { focusField, focusNextField, focusPreviousField } from '../state/focus-actions';
import { editField } from '../state/typing-actions';
import { useFormScroll } from './form-scroll-view';

interface NumericInputProps extends TextInputProps {
  field: FieldName;
}

/** A real text input without the system keyboard, so hardware keys, paste and screen readers work. */
export function NumericInput({
  field,
  className,
  style,
  ...props
}: NumericInputProps): ReactElement {
  const editor = useEditor();
  const colors = useThemeColors();
  const { keepInputVisible } = useFormScroll();
  const inputRef = useRef<TextInput>(null);
  const isFocused = useIsFieldFocused(field);
  const displayedText = useFormSelector((values) => getDisplayedText(values, field));

  // Also runs on each key, which brings the field back if the user scrolled away from it.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    inputRef.current?.focus();
    return keepInputVisible(inputRef.current);
  }, [isFocused, displayedText, keepInputVisible]);

  function handleFocus(): void {
    focusField(editor, field);
    if (Platform.OS === 'android') {
      // inputMode="none" does not hide a keyboard that the notes field has opened.
      void KeyboardController.dismiss({ keepFocus: true });
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Backspace' && displayedText === '') {
      event.preventDefault();
      focusPreviousField(editor);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={getFieldLabel(editor.form.getValues(), field)}
      value={displayedText}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      className={mergeClassNames('w-full p-0 font-display outline-none', className)}
      style={[TABULAR_NUMERALS, style]}
      onFocus={handleFocus}
      onChangeText={(text) =>
        editField(
          editor,
          field,
          classifyTextChange(displayedText, text, !editor.focusStore.getState().isEdited),
        )
      }
      onKeyPress={handleKeyPress}
      onSubmitEditing={() => focusNextField(editor)}
      {...props}
    />
  );
}
