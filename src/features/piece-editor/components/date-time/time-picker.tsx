import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { parseInteger } from '@features/pieces';
import { ErrorMessage, Stepper, Text } from '@shared/components';

interface TimePartStepperProps {
  label: string;
  /** Two digits. */
  value: string;
  valueCount: number;
  stepSize: number;
  onChange: (value: string) => void;
}

function formatTimePart(timePart: number): string {
  return String(timePart).padStart(2, '0');
}

function TimePartStepper({
  label,
  value,
  valueCount,
  stepSize,
  onChange,
}: TimePartStepperProps): ReactElement {
  // Typing "25" passes through the valid 2, so invalid text falls back to `initialValue`.
  const [draft, setDraft] = useState<{ text: string; initialValue: string } | null>(null);

  function parseTimePart(text: string): number | null {
    const timePart = parseInteger(text);
    return timePart !== null && timePart < valueCount ? timePart : null;
  }

  function handleChangeText(text: string): void {
    const initialValue = draft?.initialValue ?? value;
    setDraft({ text, initialValue });
    onChange(formatTimePart(parseTimePart(text) ?? Number(initialValue)));
  }

  function handleStep(direction: number): void {
    setDraft(null);
    onChange(formatTimePart((Number(value) + direction * stepSize + valueCount) % valueCount));
  }

  const isInvalid = draft !== null && draft.text !== '' && parseTimePart(draft.text) === null;

  return (
    <View className="flex-1">
      <Text variant="label" className="pb-1.5 pl-1">
        {label}
      </Text>
      <Stepper
        label={label}
        value={draft?.text ?? value}
        placeholder={value}
        isInvalid={isInvalid}
        onChangeText={handleChangeText}
        onBlur={() => setDraft(isInvalid ? draft : null)}
        onStep={handleStep}
      />
      {isInvalid && <ErrorMessage message={`${label} 0–${valueCount - 1}`} />}
    </View>
  );
}

interface TimePickerProps {
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

export function TimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const hour = time.slice(0, 2);
  const minute = time.slice(-2);

  return (
    <View className="flex-row gap-3">
      <TimePartStepper
        label="Hour"
        value={hour}
        valueCount={24}
        stepSize={1}
        onChange={(changedHour) => onChange(`${changedHour}:${minute}`)}
      />
      <TimePartStepper
        label="Minute"
        value={minute}
        valueCount={60}
        stepSize={5}
        onChange={(changedMinute) => onChange(`${hour}:${changedMinute}`)}
      />
    </View>
  );
}
