import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '@core/services';

/** Android file providers report a CSV file as any of these. */
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export async function pickCsvFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, multiple: true });

  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
}
