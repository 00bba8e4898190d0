const { rmSync } = require('node:fs');

module.exports = function deleteProjectCopy() {
  rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
};
