const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes the INTERNET permission from release builds. `android.blockedPermissions` would also
 * remove it from development builds, which need it to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineAndroidRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        RELEASE_MANIFEST,
      );
      return modConfig;
    },
  ]);
};
