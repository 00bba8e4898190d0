import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickCsvFiles } from '../file-picker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

function createCacheCopy(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  return copy;
}

describe('pickCsvFiles', () => {
  it('returns the original name with the size and bytes of the copy', async () => {
    jest.mocked(getDocumentAsync).mockImplementationOnce(async () => ({
      canceled: false,
      assets: [{ name: 'season.csv', uri: createCacheCopy('abc').uri, lastModified: 0 }],
    }));

    const [file] = await pickCsvFiles();

    expect(file).toMatchObject({ name: 'season.csv', sizeBytes: 3 });
    expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
  });

  it('returns no files when the picker is cancelled', async () => {
    expect(await pickCsvFiles()).toEqual([]);
  });

  it('allows several files, of each MIME type that providers give to CSV', async () => {
    await pickCsvFiles();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      multiple: true,
      type: expect.arrayContaining([
        'text/*',
        'application/csv',
        'application/vnd.ms-excel',
        'application/octet-stream',
      ]),
    });
  });

  it('deletes the copies of the previous import', async () => {
    const copy = createCacheCopy('abc');

    await pickCsvFiles();

    expect(copy.exists).toBe(false);
  });
});
