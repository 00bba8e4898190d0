const { execSync } = require('node:child_process');

const { IS_HERMES_COMPILER_AVAILABLE } = require('./hermes-compiler');

const bytecodeOption = IS_HERMES_COMPILER_AVAILABLE ? '' : '--no-bytecode';

execSync(`expo export --platform ios --platform android --source-maps ${bytecodeOption}`, {
  stdio: 'inherit',
});
