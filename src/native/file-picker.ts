import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '@core/services';

import { deleteCacheDirectory, PICKER_DIRECTORY_NAME } from './cache-directories';

/**
 * Android file providers report a CSV file as any of these. `text/*` includes
 * `text/comma-separated-values`, and on iOS selects `public.text`, to which CSV conforms.
 */
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/x-csv',
  'application/excel',
  'application/vnd.msexcel',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export async function pickCsvFiles(): Promise<PickedFile[]> {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, multiple: true });

  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
}
