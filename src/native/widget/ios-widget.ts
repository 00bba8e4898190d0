import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetSnapshot } from '@core/services';

import appConfig from '../../../app.json';

// targets/widget/SnapshotStore.swift reads the same app group and key.
const APP_GROUP = `group.${appConfig.expo.ios.bundleIdentifier}`;
const SNAPSHOT_KEY = 'widgetSnapshot';

export async function writeIosSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  const storage = new ExtensionStorage(APP_GROUP);
  if (snapshot) {
    storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  } else {
    storage.remove(SNAPSHOT_KEY);
  }
  ExtensionStorage.reloadWidget();
}
