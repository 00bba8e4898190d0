import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DRAG_RANGE_MESSAGE, DragStepper, parseDragFactor } from '@features/pieces';
import { usePreference } from '@features/preferences';
import { ErrorMessage } from '@shared/components';

import { savePreferences } from '../data/save-preferences';
import { SettingRow } from './setting-row';

const LABEL = 'Default drag factor';

/** Text that is incomplete or invalid. */
interface Draft {
  text: string;
  isComplete: boolean;
  /** Typing "999" passes through the valid 99, so invalid text falls back to this value. */
  initialDrag: number;
}

export function DefaultDragSetting(): ReactElement {
  const defaultDrag = usePreference('defaultDrag');
  const [draft, setDraft] = useState<Draft | null>(null);
  const isInvalid = draft?.isComplete ?? false;

  function changeDrag(text: string, isComplete: boolean): void {
    const dragFactor = parseDragFactor(text);
    const initialDrag = draft?.initialDrag ?? defaultDrag;
    setDraft(isComplete && dragFactor !== null ? null : { text, isComplete, initialDrag });
    savePreferences({ defaultDrag: dragFactor ?? initialDrag });
  }

  return (
    <View>
      <SettingRow label={LABEL}>
        <DragStepper
          label={LABEL}
          text={draft?.text ?? String(defaultDrag)}
          isInvalid={isInvalid}
          onChange={changeDrag}
        />
      </SettingRow>
      {isInvalid && (
        <ErrorMessage message={DRAG_RANGE_MESSAGE} className="justify-end px-4 pb-3 pt-0" />
      )}
    </View>
  );
}
