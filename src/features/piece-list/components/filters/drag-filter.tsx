import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { DragStepper, updateListFilter, useListFilter } from '@features/pieces';
import { ErrorMessage, Text } from '@shared/components';

import { type DragRangeTexts, parseDragRange } from '../../domain/drag-range';

const BOUNDS = [
  { name: 'dragMin', label: 'Minimum' },
  { name: 'dragMax', label: 'Maximum' },
] as const;

export function DragFilter(): ReactElement {
  const { dragMin, dragMax } = useListFilter();
  const [texts, setTexts] = useState({
    dragMin: String(dragMin ?? ''),
    dragMax: String(dragMax ?? ''),
  });
  // Typing "999" passes through the valid 99, so invalid text falls back to this range.
  const completeRangeRef = useRef({ dragMin, dragMax });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeTexts(changedTexts: DragRangeTexts, isComplete: boolean): void {
    const { range, error } = parseDragRange(changedTexts);
    setTexts(changedTexts);
    setErrorMessage(isComplete ? error : null);
    if (range && isComplete) {
      completeRangeRef.current = range;
    }
    updateListFilter(range ?? completeRangeRef.current);
  }

  return (
    <View className="pb-2">
      <View className="flex-row gap-3">
        {BOUNDS.map(({ name, label }) => (
          <View key={name} className="flex-1 gap-1.5">
            <Text variant="label">{label}</Text>
            <DragStepper
              label={`${label} drag`}
              placeholder="Any"
              text={texts[name]}
              isInvalid={errorMessage !== null}
              onChange={(text, isComplete) => changeTexts({ ...texts, [name]: text }, isComplete)}
            />
          </View>
        ))}
      </View>
      {errorMessage !== null && <ErrorMessage message={errorMessage} />}
    </View>
  );
}
