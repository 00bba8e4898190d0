import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@shared/components';

import { useEditor, useFormSelector } from '../../hooks/use-editor';
import { focusField } from '../../state/focus-actions';
import { IntervalBuilder } from './interval-builder';
import { AddRowButton, RowTable } from './row-table';

function RowsHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="-my-2 min-h-11 flex-row items-center justify-between gap-2 pl-1">
      <Text variant="label" role="heading" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The builder and rows of an interval piece. */
export function IntervalsSection(): ReactElement {
  const editor = useEditor();
  const hasRows = useFormSelector((values) => values.rows.length > 0);

  return (
    <>
      <IntervalBuilder />
      <RowsHeading title={hasRows ? 'Each rep' : 'Rows · optional'}>
        {hasRows ? (
          <Button
            label="Skip to average"
            variant="link"
            onPress={() => focusField(editor, 'split')}
          />
        ) : (
          <AddRowButton />
        )}
      </RowsHeading>
      {hasRows && <RowTable />}
      <RowsHeading title="Whole set" />
    </>
  );
}

/** The optional rows of a distance or time piece. */
export function BreakdownSection(): ReactElement {
  const hasRows = useFormSelector((values) => values.rows.length > 0);

  return (
    <>
      <RowsHeading title="Breakdown · optional">{!hasRows && <AddRowButton />}</RowsHeading>
      {hasRows && <RowTable />}
    </>
  );
}
