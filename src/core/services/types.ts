import type { SqlConnection } from '../database';

/** Display strings for the home-screen widget, which does no formatting of its own. */
export interface WidgetSnapshot {
  latestPiece: { title: string; split: string } | null;
  personalBest2k: { time: string; split: string } | null;
}

export interface CsvFile {
  name: string;
  text: string;
}

export interface FileSharing {
  isAvailable(): Promise<boolean>;
  /** Writes `file` to the cache and opens the share sheet. Also resolves when the user cancels. */
  shareFile(file: CsvFile): Promise<void>;
  deleteCachedFiles(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  openDatabase(): Promise<SqlConnection>;
  /** A `snapshot` of null clears the stored snapshot. */
  writeWidgetSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
  fileSharing: FileSharing;
  /** Resolves to an empty array when the user cancels. */
  pickCsvFiles(): Promise<PickedFile[]>;
  playLightHaptic(): Promise<void>;
}
