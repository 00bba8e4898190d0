import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useRef } from 'react';

import { MenuItem } from '@shared/components';

import { ImportSheet, type ImportSheetHandle } from './import-sheet';

export function ImportCsvItem(): ReactElement {
  const sheetRef = useRef<ImportSheetHandle>(null);

  return (
    <>
      <MenuItem
        label="Import CSV"
        icon={Download}
        onPress={() => sheetRef.current?.startImport()}
      />
      <ImportSheet ref={sheetRef} />
    </>
  );
}
