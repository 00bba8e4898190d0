import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';

import { Sheet, type SheetHandle } from '@shared/components';

import { useCsvImport } from '../hooks/use-csv-import';
import { ImportActions } from './import-actions';
import { ImportPreview } from './import-preview';
import { ImportProgress } from './import-progress';

export interface ImportSheetHandle {
  /** Opens the file picker, then the sheet if any file was picked. */
  startImport(): Promise<void>;
}

const PROGRESS_TITLES = { reading: 'Reading…', saving: 'Importing…' };
const PROGRESS_LABELS = { reading: 'Checking your pieces', saving: 'Adding to your log' };

/** Mount this outside any view that an import replaces: a presented sheet must not unmount. */
export function ImportSheet({ ref }: { ref: Ref<ImportSheetHandle> }): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const csvImport = useCsvImport(sheetRef);
  const { state, startImport } = csvImport;

  useImperativeHandle(ref, () => ({ startImport }));

  return (
    <Sheet
      ref={sheetRef}
      title={state.step === 'preview' ? state.summary.title : PROGRESS_TITLES[state.step]}
      isDismissible={state.step === 'preview'}
      footer={<ImportActions {...csvImport} />}
    >
      {state.step === 'preview' ? (
        <ImportPreview summary={state.summary} />
      ) : (
        <ImportProgress label={PROGRESS_LABELS[state.step]} ratio={state.progressRatio} />
      )}
    </Sheet>
  );
}
