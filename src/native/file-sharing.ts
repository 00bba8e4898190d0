import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { CsvFile, FileSharing } from '@core/services';

import {
  deleteCacheDirectory,
  EXPORT_DIRECTORY_NAME,
  PICKER_DIRECTORY_NAME,
} from './cache-directories';

/** Keeps the file afterwards: on Android, the receiving app can read it after this resolves. */
async function shareFile({ name, text }: CsvFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  // As bytes, so that no native string conversion can drop the byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function deleteCachedFiles(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

export const fileSharing: FileSharing = {
  isAvailable: isAvailableAsync,
  shareFile,
  deleteCachedFiles,
};
