const { execSync } = require('node:child_process');
const { cpSync, mkdtempSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const PREBUILD_INPUTS = [
  'app.config.js',
  'app.json',
  'assets',
  'package.json',
  'plugins',
  'src',
  'targets',
];
const PREBUILD_OUTPUTS = ['targets/widget/assets', 'targets/widget/Assets.xcassets'];

/** Prebuilds a temporary copy of the project, because prebuild replaces ios/ and android/. */
module.exports = function prebuildProjectCopy({ rootDir }) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ergslate-prebuild-'));
  const excludedPaths = PREBUILD_OUTPUTS.map((output) => path.join(rootDir, output));

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(rootDir, input), path.join(projectDirectory, input), {
      recursive: true,
      filter: (sourcePath) => !excludedPaths.includes(sourcePath),
    });
  }
  symlinkSync(
    path.join(rootDir, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  execSync('expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID: 'TESTTEAMID', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
  process.env.PREBUILD_DIRECTORY = projectDirectory;
};
