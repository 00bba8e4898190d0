import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** Where expo-document-picker copies each picked file, on iOS and on Android. */
export const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) {
    directory.delete();
  }
}
