/** React Native ships its Hermes compiler for macOS, Windows and x64 Linux. */
const IS_HERMES_COMPILER_AVAILABLE = process.platform !== 'linux' || process.arch === 'x64';

module.exports = { IS_HERMES_COMPILER_AVAILABLE };
