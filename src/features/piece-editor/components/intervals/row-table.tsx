import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import { useShallow } from 'zustand/react/shallow';

import { LIMITS } from '@features/pieces';
import { Button, Card, Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { mergeClassNames } from '@shared/utils';

import type { FormValues } from '../../domain/form-values';
import { parseForm } from '../../domain/parsed-form';
import { derivePieceDraft } from '../../domain/piece-draft';
import { formatRowAverage } from '../../domain/result-hints';
import { useEditor, useFormSelector } from '../../hooks/use-editor';
import { addRow, reorderRow } from '../../state/structure-actions';
import { useFormScroll } from '../form-scroll-view';
import { TableHeader, TableRow } from './table-row';

export function AddRowButton(): ReactElement {
  const editor = useEditor();
  return <Button label="Add row" icon={Plus} variant="link" onPress={() => addRow(editor)} />;
}

/** Repeats the average beside the last row, where the result panel is often out of view. */
function RowAverage(): ReactElement | null {
  const text = useFormSelector((values) => formatRowAverage(derivePieceDraft(parseForm(values))));
  return text === null ? null : (
    <Text variant="strong" className="py-2">
      {text}
    </Text>
  );
}

function renderRow({ index }: SortableGridRenderItemInfo<string>): ReactElement {
  return <TableRow rowIndex={index} />;
}

export function RowTable(): ReactElement {
  const editor = useEditor();
  const isNarrow = useIsNarrowLayout();
  const { scrollViewRef } = useFormScroll();
  const rowKeys = useFormSelector(
    useShallow((values: FormValues) => values.rows.map((row) => String(row.key))),
  );

  return (
    <Card className={mergeClassNames('pb-1 pt-3', isNarrow && '-mx-4 rounded-none border-x-0')}>
      <TableHeader />
      <Sortable.Grid
        data={rowKeys}
        renderItem={renderRow}
        customHandle
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={100}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragEnd={({ fromIndex, toIndex }) => reorderRow(editor, fromIndex, toIndex)}
      />
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-around gap-x-3 px-3">
        {rowKeys.length < LIMITS.rowCount.max ? (
          <AddRowButton />
        ) : (
          <Text variant="caption">{`Up to ${LIMITS.rowCount.max} rows`}</Text>
        )}
        <RowAverage />
      </View>
    </Card>
  );
}
