import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DragStepper, isWithinLimit, LIMITS, parseInteger } from '@features/pieces';
import { usePreference } from '@features/preferences';
import { ErrorMessage } from '@shared/components';

import { savePreferences } from '../data/save-preferences';
import { SettingRow } from './setting-row';

const LABEL = 'Default drag factor';

export function DefaultDragSetting(): ReactElement {
  const defaultDrag = usePreference('defaultDrag');
  // Holds typed text only while it is not a valid drag factor.
  const [draft, setDraft] = useState<{ text: string; isComplete: boolean } | null>(null);
  const isInvalid = draft?.isComplete ?? false;

  function changeDrag(text: string, isComplete: boolean): void {
    const dragFactor = parseInteger(text);
    if (dragFactor !== null && isWithinLimit(dragFactor, LIMITS.dragFactor)) {
      setDraft(null);
      savePreferences({ defaultDrag: dragFactor });
    } else {
      setDraft({ text, isComplete });
    }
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
        <ErrorMessage
          message={`Drag ${LIMITS.dragFactor.rangeText}`}
          className="justify-end px-4 pb-3 pt-0"
        />
      )}
    </View>
  );
}
