const androidWidgetProviders = require('./src/native/widget/android-providers.json');

// Widgets draw outside the React tree, so they cannot use the fonts that the app loads at launch.
const WIDGET_FONTS = [
  './node_modules/@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
  './node_modules/@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf',
];

/**
 * Extends app.json with the values that come from the environment or are shared.
 * @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig}
 */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
  plugins: [
    ...config.plugins,
    ['./plugins/with-ios-widget-fonts', { fonts: WIDGET_FONTS }],
    ['react-native-android-widget', { fonts: WIDGET_FONTS, widgets: androidWidgetProviders }],
  ],
});
