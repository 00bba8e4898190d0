import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { CsvFile, FileSharing } from '@core/services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function shareFile({ name, text }: CsvFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function deleteCachedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const fileSharing: FileSharing = {
  isAvailable: isAvailableAsync,
  shareFile,
  deleteCachedFiles,
};
