import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  Button,
  Icon,
  MonthCalendar,
  Sheet,
  type SheetHandle,
  Text,
  Touchable,
} from '@shared/components';
import {
  formatRecordedTime,
  formatRelativeDate,
  getLocalDate,
  type LocalDate,
} from '@shared/utils';

import type { FieldName } from '../../domain/form-values';
import { changeLocalTime } from '../../domain/performed-at';
import { useEditor } from '../../hooks/use-editor';
import { closeKeypad, focusField } from '../../state/focus-actions';
import { FieldError } from '../field-error';
import { TimePicker } from './time-picker';

export function DateTimeField(): ReactElement {
  const editor = useEditor();
  const sheetRef = useRef<SheetHandle>(null);
  const interruptedFieldRef = useRef<FieldName>(null);
  const { field } = useController({ control: editor.form.control, name: 'performedAt' });
  const performedAt = field.value;
  const date = getLocalDate(performedAt);
  const time = formatRecordedTime(performedAt, 'HH:mm');
  const label = `${formatRelativeDate(performedAt)}, ${time}`;

  function changeDateTime(changedDate: LocalDate, changedTime: string): void {
    field.onChange(changeLocalTime(performedAt, changedDate, changedTime));
    void editor.form.trigger('performedAt');
  }

  function openSheet(): void {
    interruptedFieldRef.current = editor.focusStore.getState().field;
    closeKeypad(editor);
    sheetRef.current?.present();
  }

  // Save focuses the first invalid field, which for this field means opening its sheet.
  useImperativeHandle(field.ref, () => ({ focus: openSheet }));

  async function closeSheet(): Promise<void> {
    await sheetRef.current?.dismiss();
    focusField(editor, interruptedFieldRef.current);
  }

  return (
    <View>
      <Touchable
        aria-label={`${label}, change date and time`}
        hitSlop={2}
        className="h-10 flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5"
        onPress={openSheet}
      >
        <Icon source={Calendar} size={16} />
        <Text variant="strong" className="text-[14px]">
          {label}
        </Text>
      </Touchable>
      <Sheet
        ref={sheetRef}
        title="Date and time"
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <View className="gap-2">
          <TimePicker time={time} onChange={(changedTime) => changeDateTime(date, changedTime)} />
          <FieldError fields={['performedAt']} className="pt-0" />
          <MonthCalendar
            startDate={date}
            endDate={date}
            onSelectDate={(changedDate) => changeDateTime(changedDate, time)}
          />
        </View>
      </Sheet>
    </View>
  );
}
