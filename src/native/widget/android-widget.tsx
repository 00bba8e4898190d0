import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@core/services';

import widgetProviders from './android-providers.json';
import { GlanceWidget } from './components/glance-widget';

const SNAPSHOT_KEY = 'widget.snapshot';

async function readSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return json === null ? null : JSON.parse(json);
}

/** Stores `snapshot` for `handleWidgetTask`, then redraws every widget on the home screen. */
export async function writeAndroidSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  if (snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  } else {
    await AsyncStorage.removeItem(SNAPSHOT_KEY);
  }

  for (const { name } of widgetProviders) {
    await requestWidgetUpdate({
      widgetName: name,
      renderWidget: ({ width }) => <GlanceWidget snapshot={snapshot} widthDp={width} />,
    });
  }
}

/** Draws a widget that the launcher added, resized or refreshed, even while the app is closed. */
export async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const snapshot = await readSnapshot();
  renderWidget(<GlanceWidget snapshot={snapshot} widthDp={widgetInfo.width} />);
}
