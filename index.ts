// `expo` loads first because it installs the URL global that joi requires.
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createApp } from '@bootstrap/create-app';
import { DATABASE_FILE_NAME } from '@core/database';

import './global.css';
import { pickCsvFiles } from './src/native/file-picker';
import { fileSharing } from './src/native/file-sharing';
import { playLightHaptic } from './src/native/haptics';
import { handleWidgetTask, writeAndroidSnapshot } from './src/native/widget/android-widget';
import { writeIosSnapshot } from './src/native/widget/ios-widget';

registerRootComponent(
  createApp({
    // On Android, collecting one handle to a cached connection closes it for every other handle.
    openDatabase: () => openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }),
    writeWidgetSnapshot: Platform.OS === 'ios' ? writeIosSnapshot : writeAndroidSnapshot,
    fileSharing,
    pickCsvFiles,
    playLightHaptic,
  }),
);

// Android runs this headless task without mounting the root component. iOS never starts it.
registerWidgetTaskHandler(handleWidgetTask);
