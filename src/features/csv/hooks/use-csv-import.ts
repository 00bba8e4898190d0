import { randomUUID } from 'expo-crypto';
import { type RefObject, useRef, useState } from 'react';

import { logError } from '@core/logging';
import { type PickedFile, useServices } from '@core/services';
import { type Piece, usePieceMutation, usePieceRepository } from '@features/pieces';
import { type SheetHandle, showErrorToast, showToast } from '@shared/components';
import { formatCount } from '@shared/utils';

import { type ImportSummary, summarizePlan } from '../domain/import-summary';
import { planImport } from '../domain/plan-import';
import { createProgressReporter } from '../domain/progress-reporter';

export type ImportState =
  | { step: 'reading' | 'saving'; progressRatio: number }
  | { step: 'preview'; summary: ImportSummary; hasSaveFailed: boolean };

export interface CsvImport {
  state: ImportState;
  startImport: () => Promise<void>;
  cancelImport: () => Promise<void>;
  confirmImport: (summary: ImportSummary) => void;
}

const INITIAL_STATE: ImportState = { step: 'reading', progressRatio: 0 };

/** Runs an import from the file picker to the write, and presents and dismisses `sheetRef`. */
export function useCsvImport(sheetRef: RefObject<SheetHandle | null>): CsvImport {
  const { pickCsvFiles } = useServices();
  const repository = usePieceRepository();
  const [state, setState] = useState(INITIAL_STATE);
  const isPickingRef = useRef(false);
  const confirmedSummaryRef = useRef<ImportSummary>(null);
  const abortControllerRef = useRef<AbortController>(null);

  const { mutate: savePieces } = usePieceMutation(({ importPieces }, pieces: Piece[]) =>
    importPieces(pieces, (insertedCount) =>
      setState({ step: 'saving', progressRatio: insertedCount / pieces.length }),
    ),
  );

  async function pickFiles(): Promise<PickedFile[]> {
    // The native picker rejects a second call while it is open.
    if (isPickingRef.current) {
      return [];
    }
    isPickingRef.current = true;
    try {
      await sheetRef.current?.dismiss();
      return await pickCsvFiles();
    } catch (error) {
      logError('pickCsvFiles failed', error);
      showErrorToast("Couldn't open the file — try again");
      return [];
    } finally {
      isPickingRef.current = false;
    }
  }

  async function previewFiles(files: PickedFile[], signal: AbortSignal): Promise<void> {
    try {
      const plan = await planImport(files, await repository.listAllPieces(), {
        importedAt: new Date(),
        createId: randomUUID,
        reportProgress: createProgressReporter(signal, (progressRatio) =>
          setState({ step: 'reading', progressRatio }),
        ),
      });
      if (!signal.aborted) {
        setState({ step: 'preview', summary: summarizePlan(plan), hasSaveFailed: false });
      }
    } catch (error) {
      if (!signal.aborted) {
        logError('Planning the import failed', error);
        await sheetRef.current?.dismiss();
        showErrorToast("Couldn't import — try again");
      }
    }
  }

  async function startImport(): Promise<void> {
    const files = await pickFiles();
    if (files.length === 0) {
      return;
    }
    abortControllerRef.current = new AbortController();
    setState(INITIAL_STATE);
    sheetRef.current?.present();
    await previewFiles(files, abortControllerRef.current.signal);
  }

  async function cancelImport(): Promise<void> {
    abortControllerRef.current?.abort();
    await sheetRef.current?.dismiss();
  }

  function confirmImport(summary: ImportSummary): void {
    // The second tap of a double tap would insert the same ids again and report a failure.
    if (confirmedSummaryRef.current === summary) {
      return;
    }
    confirmedSummaryRef.current = summary;
    setState({ step: 'saving', progressRatio: 0 });
    savePieces(summary.newPieces, {
      onSuccess: async () => {
        await sheetRef.current?.dismiss();
        showToast(`Imported ${formatCount(summary.newPieces.length, 'piece')}`);
      },
      onError: () => {
        confirmedSummaryRef.current = null;
        setState({ step: 'preview', summary, hasSaveFailed: true });
      },
    });
  }

  return { state, startImport, cancelImport, confirmImport };
}
