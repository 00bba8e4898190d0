import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  FEEL_TAGS,
  FeelOption,
  type FeelTag,
  updateListFilter,
  useListFilter,
} from '@features/pieces';

export function FeelFilter(): ReactElement {
  const selectedTags = useListFilter((filter) => filter.feelTags);

  function toggleTag(feelTag: FeelTag): void {
    const otherTags = selectedTags.filter((selectedTag) => selectedTag !== feelTag);
    updateListFilter({
      feelTags: selectedTags.includes(feelTag) ? otherTags : [...otherTags, feelTag],
    });
  }

  return (
    <View className="flex-row gap-1.5 pb-2">
      {FEEL_TAGS.map((feelTag) => (
        <FeelOption
          key={feelTag}
          role="checkbox"
          feelTag={feelTag}
          isSelected={selectedTags.includes(feelTag)}
          onPress={() => toggleTag(feelTag)}
        />
      ))}
    </View>
  );
}
