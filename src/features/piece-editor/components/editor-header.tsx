import { useLayoutEffect } from 'react';

import { useAppNavigation } from '@core/navigation';
import { HeaderButton } from '@shared/components';

interface EditorHeaderProps {
  /** Defaults to leaving the editor. */
  onCancel?: () => void;
  /** Save is disabled when omitted. */
  onSave?: () => void;
}

/** Renders nothing; puts Cancel and Save in the native header. */
export function EditorHeader({ onCancel, onSave }: EditorHeaderProps): null {
  const navigation = useAppNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <HeaderButton label="Cancel" variant="mutedLink" onPress={onCancel ?? navigation.goBack} />
      ),
      headerRight: () => <HeaderButton label="Save" disabled={!onSave} onPress={onSave} />,
    });
  }, [navigation, onCancel, onSave]);

  return null;
}
