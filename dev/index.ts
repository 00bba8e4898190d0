import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { createApp } from '@bootstrap/create-app';
import { DATABASE_FILE_NAME } from '@core/database';
import type { AppServices } from '@core/services';

import './preview.css';
import { browserFileSharing, pickBrowserFiles } from './browser-files';
import { createFakeWidgetStorage, type FakeWidgetStorage } from './fake-widget-storage';
import { type Faults, injectFaults } from './fault-injection';

declare global {
  interface Window {
    /** Set from the browser console, or by a browser test, to preview error states. */
    faults?: Faults;
    widgetStorage: FakeWidgetStorage;
  }
}

window.widgetStorage = createFakeWidgetStorage();

const services: AppServices = {
  openDatabase: () => openDatabaseAsync(DATABASE_FILE_NAME),
  writeWidgetSnapshot: window.widgetStorage.writeSnapshot,
  fileSharing: browserFileSharing,
  pickCsvFiles: pickBrowserFiles,
  playLightHaptic: async () => undefined,
};

registerRootComponent(createApp(injectFaults(services, () => window.faults ?? {})));
