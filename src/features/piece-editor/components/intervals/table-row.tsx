import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon, IconButton, Text } from '@shared/components';

import { listRowFields, ROW_COLUMNS, type RowColumn } from '../../domain/form-values';
import { useEditor, useFormSelector } from '../../hooks/use-editor';
import { deleteRow, reorderRow } from '../../state/structure-actions';
import { FieldError } from '../field-error';
import { ColumnLabel } from './column-label';
import { TableCell } from './table-cell';

const COLUMN_CLASS_NAMES: Record<RowColumn, string> = {
  work: 'flex-[14]',
  split: 'flex-[13]',
  rate: 'flex-[9]',
  rest: 'flex-[11]',
};

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function TableHeader(): ReactElement {
  return (
    <View className="flex-row gap-1 px-11">
      {ROW_COLUMNS.map((column) => (
        <View key={column} className={COLUMN_CLASS_NAMES[column]}>
          <ColumnLabel text={column} />
        </View>
      ))}
    </View>
  );
}

export const TableRow = memo(function TableRow({ rowIndex }: { rowIndex: number }): ReactElement {
  const editor = useEditor();
  const isInMetres = useFormSelector((values) => values.rows[rowIndex]?.unit === 'distance');
  const rowNumber = rowIndex + 1;

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    reorderRow(editor, rowIndex, rowIndex + (nativeEvent.actionName === 'moveUp' ? -1 : 1));
  }

  return (
    <View className="rounded-2xl bg-card py-0.5">
      <View className="flex-row items-center">
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={`${rowNumber}, reorder row`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleMoveAction}
            className="h-11 w-11 flex-row items-center pl-1.5"
          >
            <Icon source={GripVertical} color="muted" size={16} />
            <Text variant="rowTitle" className="flex-1 pr-1 text-center text-[14px] text-muted">
              {rowNumber}
            </Text>
          </View>
        </Sortable.Handle>
        <View className="flex-1 flex-row gap-1">
          {ROW_COLUMNS.map((column) => (
            <View key={column} className={COLUMN_CLASS_NAMES[column]}>
              <TableCell
                field={`rows.${rowIndex}.${column}`}
                isMuted={column === 'work' || column === 'rest'}
                placeholder={column === 'rest' ? '0:00' : undefined}
                suffix={column === 'work' && isInMetres ? 'm' : undefined}
              />
            </View>
          ))}
        </View>
        <IconButton
          label={`Delete row ${rowNumber}`}
          icon={X}
          iconColor="muted"
          iconSize={18}
          onPress={() => deleteRow(editor, rowIndex)}
        />
      </View>
      <FieldError fields={listRowFields(rowIndex)} className="pb-1 pl-11 pt-1.5" />
    </View>
  );
});
