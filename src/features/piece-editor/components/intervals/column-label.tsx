import type { ReactElement } from 'react';

import { Text } from '@shared/components';

/** Hidden from screen readers, because each input below it has its own name. */
export function ColumnLabel({ text }: { text: string }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="label"
      numberOfLines={1}
      adjustsFontSizeToFit
      className="pb-1.5 text-center"
    >
      {text}
    </Text>
  );
}
