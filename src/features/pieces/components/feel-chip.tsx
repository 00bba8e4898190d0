import type { ReactElement } from 'react';
import { type PressableProps, View } from 'react-native';

import { Text, Touchable } from '@shared/components';
import { mergeClassNames } from '@shared/utils';

import { FEEL_LABELS, type FeelTag } from '../domain';

// Written out in full because Tailwind generates only the class names that it finds in source.
const FEEL_STYLES: Record<FeelTag, { text: string; background: string; border: string }> = {
  strong: {
    text: 'text-feel-strong',
    background: 'bg-feel-strong-subtle',
    border: 'border-feel-strong',
  },
  solid: {
    text: 'text-feel-solid',
    background: 'bg-feel-solid-subtle',
    border: 'border-feel-solid',
  },
  steady: {
    text: 'text-feel-steady',
    background: 'bg-feel-steady-subtle',
    border: 'border-feel-steady',
  },
  grind: {
    text: 'text-feel-grind',
    background: 'bg-feel-grind-subtle',
    border: 'border-feel-grind',
  },
  rough: {
    text: 'text-feel-rough',
    background: 'bg-feel-rough-subtle',
    border: 'border-feel-rough',
  },
};

interface FeelChipProps {
  feelTag: FeelTag;
  className?: string;
}

export function FeelChip({ feelTag, className }: FeelChipProps): ReactElement {
  const styles = FEEL_STYLES[feelTag];

  return (
    <View
      className={mergeClassNames(
        'items-center rounded-full px-2.5 py-[3px]',
        styles.background,
        className,
      )}
    >
      <Text
        variant="strong"
        numberOfLines={1}
        className={mergeClassNames('text-[12px]', styles.text)}
      >
        {FEEL_LABELS[feelTag]}
      </Text>
    </View>
  );
}

interface FeelOptionProps extends Pick<PressableProps, 'role' | 'onPress'> {
  feelTag: FeelTag;
  isSelected: boolean;
}

export function FeelOption({ feelTag, isSelected, ...props }: FeelOptionProps): ReactElement {
  const styles = FEEL_STYLES[feelTag];

  return (
    <Touchable
      aria-checked={isSelected}
      className={mergeClassNames(
        'h-11 flex-1 items-center justify-center rounded-full',
        isSelected
          ? ['border-2', styles.border, styles.background]
          : 'border border-border bg-card',
      )}
      {...props}
    >
      <Text
        variant="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mergeClassNames('text-[14px]', styles.text)}
      >
        {FEEL_LABELS[feelTag]}
      </Text>
    </Touchable>
  );
}
