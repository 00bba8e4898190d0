import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { type PressableProps, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@shared/components';
import { mergeClassNames } from '@shared/utils';

import { useEditor } from '../hooks/use-editor';
import { focusNextField } from '../state/focus-actions';
import { pressBackspaceKey, pressCharacterKey } from '../state/typing-actions';

const CHARACTER_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [':', '0', '.'],
];

const KEY_GAP = 6;
const KEY_HEIGHT = 52;
const SHORT_WINDOW_KEY_HEIGHT = 44;
const SHORT_WINDOW_HEIGHT = 700;

function Key({ className, ...props }: PressableProps): ReactElement {
  return (
    <Touchable
      hitSlop={KEY_GAP / 2}
      className={mergeClassNames(
        'flex-1 items-center justify-center rounded-[14px] bg-control',
        className,
      )}
      {...props}
    />
  );
}

export const Keypad = memo(function Keypad({ onSave }: { onSave: () => void }): ReactElement {
  const editor = useEditor();
  const keyHeight =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? SHORT_WINDOW_KEY_HEIGHT : KEY_HEIGHT;
  const height = CHARACTER_ROWS.length * (keyHeight + KEY_GAP) - KEY_GAP;

  return (
    <View testID="keypad" className="flex-row gap-1.5" style={{ height }}>
      <View className="flex-[3] gap-1.5">
        {CHARACTER_ROWS.map((characters) => (
          <View key={characters.join('')} className="flex-1 flex-row gap-1.5">
            {characters.map((character) => (
              <Key key={character} onPress={() => pressCharacterKey(editor, character)}>
                <Text variant="heading" className="text-[26px]">
                  {character}
                </Text>
              </Key>
            ))}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-1 gap-1.5">
          <Key aria-label="Backspace" onPress={() => pressBackspaceKey(editor)}>
            <Icon source={Delete} size={24} />
          </Key>
          <Key onPress={() => focusNextField(editor)}>
            <Text variant="strong" className="text-[17px]">
              Next
            </Text>
          </Key>
        </View>
        <Key className="bg-accent" onPress={onSave}>
          <Text variant="strong" className="font-body-bold text-[18px] text-accent-foreground">
            Save
          </Text>
        </Key>
      </View>
    </View>
  );
});
