import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '../utils';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-3xl border border-border bg-card',
        className,
      )}
      {...props}
    />
  );
}

/** A card with a separator between its children. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
