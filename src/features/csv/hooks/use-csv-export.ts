import { type RefObject, useState } from 'react';

import { logError } from '@core/logging';
import { useServices } from '@core/services';
import { usePieceRepository } from '@features/pieces';
import { type SheetHandle, showErrorToast } from '@shared/components';
import { getToday } from '@shared/utils';

import { formatExportCsv } from '../domain/export-csv';

interface ExportOptions {
  includesSamples: boolean;
}

interface CsvExport {
  isExporting: boolean;
  exportLog: (options: ExportOptions) => Promise<void>;
}

/** Shows no toast on success, because the share sheet does not report whether it was cancelled. */
export function useCsvExport(sheetRef: RefObject<SheetHandle | null>): CsvExport {
  const { fileSharing } = useServices();
  const repository = usePieceRepository();
  const [isExporting, setIsExporting] = useState(false);

  async function shareLog({ includesSamples }: ExportOptions): Promise<void> {
    if (!(await fileSharing.isAvailable())) {
      showErrorToast("Sharing isn't available on this device");
      return;
    }
    const allPieces = await repository.listAllPieces();
    const pieces = allPieces.filter((piece) => includesSamples || !piece.isSample);
    await fileSharing.shareFile({
      name: `ergslate-${getToday()}.csv`,
      text: formatExportCsv(pieces, await repository.listPersonalBests()),
    });
  }

  async function exportLog(options: ExportOptions): Promise<void> {
    setIsExporting(true);
    try {
      // iOS cannot present the share sheet while another sheet is closing.
      await sheetRef.current?.dismiss();
      await shareLog(options);
    } catch (error) {
      logError('CSV export failed', error);
      showErrorToast("Couldn't export — try again");
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, exportLog };
}
