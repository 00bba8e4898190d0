const { cpSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = path.join(__dirname, 'android/WidgetImageProvider.java');
const OUTPUT_PATH = 'app/src/main/java/app/ergslate/widget/WidgetImageProvider.java';

// The library builds its image URIs with this authority. Gradle substitutes the placeholder.
const AUTHORITY = '${applicationId}.rnwidget.imageprovider';

const PROVIDERS = [
  {
    $: {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': AUTHORITY,
      'tools:node': 'remove',
    },
  },
  {
    $: {
      'android:name': 'app.ergslate.widget.WidgetImageProvider',
      'android:authorities': AUTHORITY,
      'android:exported': 'true',
    },
  },
];

// From Android 11, PackageManager hides the launchers from an app that does not declare this query.
const LAUNCHER_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/**
 * Skips existing elements, because prebuild can run on a manifest that it has already modified.
 * @type {<Element>(elements: Element[], newElements: Element[]) => Element[]}
 */
function appendMissingElements(elements, newElements) {
  const isMissing = (newElement) =>
    !elements.some((element) => JSON.stringify(element) === JSON.stringify(newElement));
  return [...elements, ...newElements.filter(isMissing)];
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withProviderManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const androidManifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
    const [queries] = androidManifest.manifest.queries;
    application.provider = appendMissingElements(application.provider ?? [], PROVIDERS);
    queries.intent = appendMissingElements(queries.intent, [LAUNCHER_QUERY]);
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withProviderSource(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      cpSync(SOURCE_PATH, path.join(modConfig.modRequest.platformProjectRoot, OUTPUT_PATH));
      return modConfig;
    },
  ]);
}

/**
 * Replaces the content provider of react-native-android-widget, which lets any app read the
 * widget bitmaps, with a subclass that checks the caller.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withRestrictedWidgetImages(config) {
  return withProviderSource(withProviderManifest(config));
};
