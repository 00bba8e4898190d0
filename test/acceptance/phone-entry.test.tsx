import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { openInMemoryConnection } from '@test/in-memory-database';
import { flushUpdates, getPieceRowLabels } from '@test/interactions';

import '../../index';
import { handleWidgetTask } from '../../src/native/widget/android-widget';

jest.mock('../../global.css', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

async function renderRegisteredComponent() {
  openDatabaseAsync.mockResolvedValue(await openInMemoryConnection());
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await flushUpdates();
}

describe('the phone entry point', () => {
  it('registers a root component that starts the app', async () => {
    await renderRegisteredComponent();

    expect(getPieceRowLabels()).toHaveLength(6);
  });

  it('registers the widget task handler', () => {
    expect(registerWidgetTaskHandler).toHaveBeenCalledWith(handleWidgetTask);
  });

  it("writes the snapshot only to the current platform's storage", async () => {
    const setExtensionValue = jest.spyOn(ExtensionStorage.prototype, 'set');

    await renderRegisteredComponent();

    expect({
      ios: setExtensionValue.mock.calls.length > 0,
      android: (await AsyncStorage.getItem('widget.snapshot')) !== null,
    }).toEqual({ ios: false, android: false, [Platform.OS]: true });
  });
});
