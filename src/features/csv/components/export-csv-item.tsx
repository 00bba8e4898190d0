import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import type { PieceCounts } from '@features/pieces';
import { Button, MenuItem, Sheet, type SheetHandle, Switch, Text } from '@shared/components';
import { formatCount } from '@shared/utils';

import { useCsvExport } from '../hooks/use-csv-export';

const SAMPLES_LABEL = 'Include sample pieces';

export function ExportCsvItem({ counts }: { counts: PieceCounts }): ReactElement {
  const { realCount, sampleCount } = counts;
  const sheetRef = useRef<SheetHandle>(null);
  const [includesSamples, setIncludesSamples] = useState(false);
  const { isExporting, exportLog } = useCsvExport(sheetRef);
  const exportCount = realCount + (includesSamples ? sampleCount : 0);

  function openSheet(): void {
    setIncludesSamples(false);
    sheetRef.current?.present();
  }

  return (
    <>
      <MenuItem
        label="Export CSV"
        icon={Share}
        detail={realCount > 0 ? formatCount(realCount, 'piece') : 'Nothing to export'}
        disabled={realCount === 0 || isExporting}
        onPress={sampleCount > 0 ? openSheet : () => exportLog({ includesSamples: false })}
      />
      <Sheet
        ref={sheetRef}
        title="Export your log"
        headerAction={
          <Button label="Cancel" variant="mutedLink" onPress={() => sheetRef.current?.dismiss()} />
        }
        footer={
          <Button
            label={`Export ${formatCount(exportCount, 'piece')}`}
            disabled={isExporting}
            onPress={() => exportLog({ includesSamples })}
          />
        }
      >
        <Text className="text-muted">
          The file opens in any spreadsheet. It is also your backup: import it to restore every
          piece.
        </Text>
        <View className="mt-4 min-h-14 flex-row items-center gap-3 rounded-2xl border border-border px-4 py-2">
          <Text className="flex-1">{SAMPLES_LABEL}</Text>
          <Switch
            label={SAMPLES_LABEL}
            value={includesSamples}
            onValueChange={setIncludesSamples}
          />
        </View>
      </Sheet>
    </>
  );
}
