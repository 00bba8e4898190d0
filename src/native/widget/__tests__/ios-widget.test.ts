import { ExtensionStorage } from '@bacons/apple-targets';

import { writeIosSnapshot } from '../ios-widget';
import { readSwiftSource, SNAPSHOT } from './fixtures';

jest.mock('@bacons/apple-targets');

const { set, remove } = ExtensionStorage.prototype;

function readSwiftConstant(name) {
  return readSwiftSource('SnapshotStore.swift').match(`let ${name} = "(.+)"`)[1];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('writeIosSnapshot', () => {
  it('opens the app group that the widget reads', async () => {
    await writeIosSnapshot(SNAPSHOT);

    expect(ExtensionStorage).toHaveBeenCalledWith(readSwiftConstant('appGroup'));
  });

  it('stores JSON under the key that the widget reads', async () => {
    await writeIosSnapshot(SNAPSHOT);

    expect(set).toHaveBeenCalledWith(readSwiftConstant('snapshotKey'), JSON.stringify(SNAPSHOT));
  });

  it('removes that key for a null snapshot', async () => {
    await writeIosSnapshot(null);

    expect(remove).toHaveBeenCalledWith(readSwiftConstant('snapshotKey'));
  });

  it.each([
    ['storing', SNAPSHOT, set],
    ['removing', null, remove],
  ])('reloads the widget after %s the snapshot', async (_operation, snapshot, storageMethod) => {
    await writeIosSnapshot(snapshot);

    expect(ExtensionStorage.reloadWidget.mock.invocationCallOrder[0]).toBeGreaterThan(
      storageMethod.mock.invocationCallOrder[0],
    );
  });
});
