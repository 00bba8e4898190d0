import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FEEL_TAGS, FeelOption } from '@features/pieces';

import { useEditor } from '../hooks/use-editor';

export function FeelField(): ReactElement {
  const { field } = useController({ control: useEditor().form.control, name: 'feelTag' });

  return (
    <View role="radiogroup" aria-label="Feel" className="flex-row gap-1.5">
      {FEEL_TAGS.map((feelTag) => (
        <FeelOption
          key={feelTag}
          role="radio"
          feelTag={feelTag}
          isSelected={feelTag === field.value}
          onPress={() => field.onChange(feelTag)}
        />
      ))}
    </View>
  );
}
