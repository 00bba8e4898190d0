import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { listPrebuildFiles, readPrebuildFile, resolvePrebuildPath } from './prebuild-files';

const project = XcodeProject.open(resolvePrebuildPath('ios/Ergslate.xcodeproj/project.pbxproj'));

function findTarget(name) {
  return project.rootObject.props.targets.find((target) => target.props.name === name);
}

function getBuildSettings(targetName) {
  return findTarget(targetName).getDefaultConfiguration().props.buildSettings;
}

function readPlist(...segments) {
  return plist.parse(readPrebuildFile(...segments));
}

describe.each([
  { targetName: 'Ergslate', directory: 'ios/Ergslate', bundleId: 'app.ergslate' },
  { targetName: 'ErgslateWidget', directory: 'targets/widget', bundleId: 'app.ergslate.widget' },
])('the $targetName target', ({ targetName, directory, bundleId }) => {
  it(`has the bundle identifier ${bundleId}`, () => {
    expect(getBuildSettings(targetName).PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId);
  });

  it('deploys to iOS 16.4', () => {
    expect(String(getBuildSettings(targetName).IPHONEOS_DEPLOYMENT_TARGET)).toBe('16.4');
  });

  it('is signed by the team in APPLE_TEAM_ID', () => {
    expect(getBuildSettings(targetName).DEVELOPMENT_TEAM).toBe('TESTTEAMID');
  });

  it('has the app group as its only entitlement', () => {
    const entitlements = readPlist('ios', getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS);

    expect(entitlements).toEqual({
      'com.apple.security.application-groups': ['group.app.ergslate'],
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist(directory, 'PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares the reason for using the defaults of the app group', () => {
    const manifest = readPlist(directory, 'PrivacyInfo.xcprivacy');

    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});

describe('the app', () => {
  const infoPlist = readPlist('ios/Ergslate/Info.plist');

  it('embeds the widget extension', () => {
    const embedPhase = findTarget('Ergslate').props.buildPhases.find(
      (phase) => phase.props.name === 'Embed Foundation Extensions',
    );

    expect(embedPhase.props.files.map((file) => file.props.fileRef.props.path)).toEqual([
      'ErgslateWidget.appex',
    ]);
  });

  it('registers the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'ergslate',
    );
  });

  it("describes no permission except the development launcher's local network access", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });
});

describe('the widget extension', () => {
  const infoPlist = readPlist('ios', getBuildSettings('ErgslateWidget').INFOPLIST_FILE);

  it('is a WidgetKit extension', () => {
    expect(infoPlist.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
  });

  it('contains the fonts that it registers', () => {
    expect(new Set(listPrebuildFiles('targets/widget/assets'))).toEqual(
      new Set(infoPlist.UIAppFonts),
    );
  });

  it('contains the colors and images that its Swift files name', () => {
    const swiftSource = listPrebuildFiles('targets/widget')
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => readPrebuildFile('targets/widget', fileName))
      .join('\n');
    const referencedNames = [...swiftSource.matchAll(/\b(?:Color|Image)\("(\w+)"\)/g)].map(
      ([, name]) => name,
    );

    const assetNames = listPrebuildFiles('targets/widget/Assets.xcassets').map(
      (fileName) => fileName.split('.')[0],
    );

    expect(new Set(assetNames)).toEqual(new Set(referencedNames));
  });
});
