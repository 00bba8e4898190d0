import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@shared/components';

import { BUILDER_FIELDS } from '../../domain/form-values';
import { FieldError } from '../field-error';
import { ColumnLabel } from './column-label';
import { TableCell } from './table-cell';
import { WorkUnitControl } from './work-unit-control';

export function IntervalBuilder(): ReactElement {
  return (
    <Card className="p-3">
      <View className="flex-row items-end gap-1.5">
        <View className="flex-[3]">
          <ColumnLabel text="Reps" />
          <TableCell field="reps" />
        </View>
        <View className="flex-[4]">
          <ColumnLabel text="Work" />
          <TableCell field="work" />
        </View>
        <WorkUnitControl label="Work unit" workField="work" />
        <View className="flex-[4]">
          <ColumnLabel text="Rest" />
          <TableCell field="rest" />
        </View>
      </View>
      <FieldError fields={BUILDER_FIELDS} />
    </Card>
  );
}
