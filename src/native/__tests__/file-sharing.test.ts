import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from '../file-sharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

describe('shareFile', () => {
  it('shares a cache file with the given name as CSV', async () => {
    await fileSharing.shareFile({ name: 'log.csv', text: 'title' });

    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}exports/log.csv`, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('writes UTF-8 and keeps the byte order mark', async () => {
    await fileSharing.shareFile({ name: 'log.csv', text: '\uFEFF×' });

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0x97]);
  });

  it('replaces an earlier export with the same name', async () => {
    await fileSharing.shareFile({ name: 'log.csv', text: 'An earlier, longer export' });

    await fileSharing.shareFile({ name: 'log.csv', text: '8×500 m' });

    expect(await getSharedFile().text()).toBe('8×500 m');
  });
});

describe('deleteCachedFiles', () => {
  it('deletes the exports', async () => {
    await fileSharing.shareFile({ name: 'log.csv', text: 'title' });

    await fileSharing.deleteCachedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it("deletes the picker's copies", async () => {
    const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
    copy.create({ intermediates: true });

    await fileSharing.deleteCachedFiles();

    expect(copy.exists).toBe(false);
  });

  it('succeeds when nothing is cached', async () => {
    await fileSharing.deleteCachedFiles();

    await expect(fileSharing.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
