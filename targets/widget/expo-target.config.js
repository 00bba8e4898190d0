// The widget is dark in both color schemes.
const { dark: colors } = require('../../src/core/theme/color-tokens.json');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'ErgslateWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  images: { logo: '../../assets/widget-logo.png' },
  colors: {
    gold: colors.gold,
    panel: colors.panel,
    panelBorder: colors['panel-border'],
    panelForeground: colors['panel-foreground'],
    panelMuted: colors['panel-muted'],
  },
});
