import 'react-native-gesture-handler/jestSetup';
import './library-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { Dimensions } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// The browser build of joi reads `self`.
Object.assign(globalThis, { self: globalThis });

const PHONE_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });

// The test renderer has no native views, which Reanimated reports for every animated ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 3000 });
fc.configureGlobal({ seed: 20270109 });

beforeEach(async () => {
  // Saturday 9 January 2027, 09:41 local time.
  jest.setSystemTime(new Date(2027, 0, 9, 9, 41));
  await AsyncStorage.clear();
});
