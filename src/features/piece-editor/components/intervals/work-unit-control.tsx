import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '@shared/components';

import { type FieldName, getWorkUnit, type WorkUnit } from '../../domain/form-values';
import { useEditor, useFormSelector } from '../../hooks/use-editor';
import { selectWorkUnit } from '../../state/typing-actions';

const UNIT_OPTIONS: SegmentOption<WorkUnit>[] = [
  { value: 'distance', label: 'm' },
  { value: 'time', label: 'time' },
];

interface WorkUnitControlProps {
  label: string;
  workField: FieldName;
  className?: string;
}

export function WorkUnitControl({ workField, ...props }: WorkUnitControlProps): ReactElement {
  const editor = useEditor();
  const unit = useFormSelector((values) => getWorkUnit(values, workField) ?? 'distance');

  return (
    <SegmentedControl
      options={UNIT_OPTIONS}
      value={unit}
      onChange={(selectedUnit) => selectWorkUnit(editor, workField, selectedUnit)}
      {...props}
    />
  );
}
