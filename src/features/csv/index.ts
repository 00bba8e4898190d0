export { ExportCsvItem } from './components/export-csv-item';
export { ImportCsvItem } from './components/import-csv-item';
export { ImportSheet, type ImportSheetHandle } from './components/import-sheet';
