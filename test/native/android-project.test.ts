import { AndroidConfig } from 'expo/config-plugins';

import fontFamilies from '../../src/core/theme/font-families.json';
import { listPrebuildFiles, readPrebuildFile, resolvePrebuildPath } from './prebuild-files';

const { Manifest, Scheme } = AndroidConfig;

function readManifest(sourceSet) {
  return Manifest.readAndroidManifestAsync(
    resolvePrebuildPath('android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

/** Maps each permission of the source set's manifest to its manifest merger rule. */
async function readPermissionRules(sourceSet) {
  const { manifest } = await readManifest(sourceSet);
  return Object.fromEntries(
    manifest['uses-permission'].map(({ $ }) => [$['android:name'], $['tools:node'] ?? 'merge']),
  );
}

function listProviderAttributes(androidManifest) {
  return androidManifest.manifest.application[0].provider.map(({ $ }) => $);
}

async function readWidgetLibraryProviders() {
  const manifestPath = resolvePrebuildPath(
    'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml',
  );
  return listProviderAttributes(await Manifest.readAndroidManifestAsync(manifestPath));
}

describe('permissions', () => {
  it('keeps only INTERNET in the main manifest', async () => {
    expect(await readPermissionRules('main')).toEqual({
      'android.permission.INTERNET': 'merge',
      'android.permission.READ_EXTERNAL_STORAGE': 'remove',
      'android.permission.SYSTEM_ALERT_WINDOW': 'remove',
      'android.permission.VIBRATE': 'remove',
      'android.permission.WRITE_EXTERNAL_STORAGE': 'remove',
    });
  });

  it('removes INTERNET from release builds', async () => {
    expect(await readPermissionRules('release')).toEqual({
      'android.permission.INTERNET': 'remove',
    });
  });
});

describe.each(['SmallGlance', 'MediumGlance'])('the %s widget', (widgetName) => {
  it('has a receiver for widget updates', async () => {
    const application = Manifest.getMainApplicationOrThrow(await readManifest('main'));

    const receiver = application.receiver.find(
      ({ $ }) => $['android:name'] === `.widget.${widgetName}`,
    );

    expect(receiver['intent-filter'][0].action).toContainEqual({
      $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' },
    });
  });

  it('has a provider class', () => {
    const source = readPrebuildFile(
      `android/app/src/main/java/app/ergslate/widget/${widgetName}.java`,
    );

    expect(source).toContain(`class ${widgetName} extends RNWidgetProvider`);
  });
});

describe('the widget bitmaps', () => {
  it("are not served by any of the widget library's providers", async () => {
    const libraryProviders = await readWidgetLibraryProviders();

    const removedClassNames = listProviderAttributes(await readManifest('main'))
      .filter((provider) => provider['tools:node'] === 'remove')
      .map((provider) => provider['android:name']);

    expect(removedClassNames).toEqual(
      libraryProviders.map((provider) => `com.reactnativeandroidwidget${provider['android:name']}`),
    );
  });

  it("are served by the app's provider under the library's authority", async () => {
    const [libraryProvider] = await readWidgetLibraryProviders();

    expect(listProviderAttributes(await readManifest('main'))).toContainEqual({
      'android:name': 'app.ergslate.widget.WidgetImageProvider',
      'android:authorities': libraryProvider['android:authorities'],
      'android:exported': 'true',
    });
  });

  it('have their provider class in the project', () => {
    expect(listPrebuildFiles('android/app/src/main/java/app/ergslate/widget')).toContain(
      'WidgetImageProvider.java',
    );
  });
});

describe('the app', () => {
  it('registers the URL scheme', async () => {
    expect(Scheme.getSchemesFromManifest(await readManifest('main'))).toContain('ergslate');
  });

  it('declares a package query for launchers', async () => {
    const { manifest } = await readManifest('main');

    expect(manifest.queries[0].intent).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    });
  });

  it.each(['body', 'body-semibold', 'display'])("contains the widget's %s font", (fontRole) => {
    expect(listPrebuildFiles('android/app/src/main/assets/fonts')).toContain(
      `${fontFamilies[fontRole]}.ttf`,
    );
  });
});
