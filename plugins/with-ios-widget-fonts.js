const { cpSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// @bacons/apple-targets links the files of this directory as resources of the target.
const OUTPUT_DIRECTORY = 'targets/widget/assets';

/**
 * Copies `fonts` into the widget extension. Its Info.plist lists them under UIAppFonts.
 * @type {import('expo/config-plugins').ConfigPlugin<{ fonts: string[] }>}
 */
module.exports = function withIosWidgetFonts(config, { fonts }) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const fontPath of fonts) {
        cpSync(
          path.join(projectRoot, fontPath),
          path.join(projectRoot, OUTPUT_DIRECTORY, path.basename(fontPath)),
        );
      }
      return modConfig;
    },
  ]);
};
