import { render, screen } from '@testing-library/react-native';

import { createApp } from '@bootstrap/create-app';
import type { AppServices, CsvFile } from '@core/services';
import type { Piece } from '@features/pieces';
import { type Preferences, updatePreferences } from '@features/preferences';

import { createFakeWidgetStorage } from '../dev/fake-widget-storage';
import { injectFaults } from '../dev/fault-injection';
import { createInMemoryRepository } from './in-memory-repository';
import { flushUpdates } from './interactions';
import { resetStores } from './setup/store-registry';

interface RenderAppOptions {
  /** The stored log. When omitted, the launch is a first launch, which seeds the samples. */
  pieces?: Piece[];
  preferences?: Partial<Preferences>;
  services?: Partial<AppServices>;
}

/** Renders the whole app on an in-memory database and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { repository, connection, faults } = await createInMemoryRepository(options.pieces);
  await updatePreferences({ samplesSeeded: options.pieces !== undefined, ...options.preferences });

  const widgetStorage = createFakeWidgetStorage();
  const sharedFiles: CsvFile[] = [];
  const services: AppServices = {
    openDatabase: async () => connection,
    writeWidgetSnapshot: widgetStorage.writeSnapshot,
    fileSharing: {
      isAvailable: async () => true,
      shareFile: async (file) => void sharedFiles.push(file),
      deleteCachedFiles: async () => void sharedFiles.splice(0),
    },
    pickCsvFiles: async () => [],
    playLightHaptic: jest.fn(async () => undefined),
    ...options.services,
  };

  async function launchApp() {
    resetStores();
    const App = createApp(injectFaults(services, () => faults));
    render(<App />);
    await flushUpdates();
  }

  /** Discards in-memory state and launches again on the same database and AsyncStorage. */
  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { repository, connection, faults, services, widgetStorage, sharedFiles, restartApp };
}
