import type { ReactElement } from 'react';

import { usePreference } from '@features/preferences';
import { Stepper } from '@shared/components';

import { isWithinLimit, LIMITS, parseDragFactor } from '../domain';

const DRAG_DIGIT_COUNT = 3;

interface DragStepperProps {
  label: string;
  text: string;
  placeholder?: string;
  isInvalid: boolean;
  /** `isComplete` is false while another digit may follow, when an error would be premature. */
  onChange: (text: string, isComplete: boolean) => void;
}

/** A drag factor that is typed or stepped. A step from a blank or invalid value gives the default. */
export function DragStepper({ text, onChange, ...props }: DragStepperProps): ReactElement {
  const defaultDrag = usePreference('defaultDrag');

  function stepDrag(direction: number): void {
    const dragFactor = parseDragFactor(text);
    if (dragFactor === null) {
      onChange(String(defaultDrag), true);
    } else if (isWithinLimit(dragFactor + direction, LIMITS.dragFactor)) {
      onChange(String(dragFactor + direction), true);
    }
  }

  return (
    <Stepper
      {...props}
      value={text}
      onChangeText={(typedText) => onChange(typedText, typedText.length >= DRAG_DIGIT_COUNT)}
      onBlur={() => onChange(text, true)}
      onStep={stepDrag}
    />
  );
}
