import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {elements, filesUnder, readText} from '../../test/native/projectFiles';

const CONTAINER = 'iCloud.com.downbook.app';
const ASSETS = 'ios/Downbook/Images.xcassets';

const {objects} = xcode
  .project('ios/Downbook.xcodeproj/project.pbxproj')
  .parseSync().hash.project;

const all = section => Object.values(objects[section]).filter(({isa}) => isa);
const pathOf = file => path.join('ios', file.path.replaceAll('"', ''));
const builtIn = phase =>
  all(phase)[0].files.map(({value}) =>
    pathOf(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]),
  );
const readPlist = name => plist.parse(readText(`ios/Downbook/${name}`));
const missing = files => files.filter(file => !existsSync(file));

const info = readPlist('Info.plist');

test('the project names real files', () => {
  const files = all('PBXFileReference')
    .filter(({sourceTree}) => sourceTree === '"<group>"')
    .map(pathOf)
    .filter(file => !file.includes('Pods-Downbook'));

  expect(files).toContain('ios/Downbook/Info.plist');
  expect(missing(files)).toEqual([]);
});

test('every source file is compiled', () => {
  expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(
    filesUnder('ios/Downbook')
      .filter(file => /\.(swift|mm?)$/.test(file))
      .sort(),
  );
});

test('the scheme names only the app’s target', () => {
  const targets = elements(
    'ios/Downbook.xcodeproj/xcshareddata/xcschemes/Downbook.xcscheme',
    'BuildableReference',
  ).map(target => objects.PBXNativeTarget[target.BlueprintIdentifier]?.name);

  expect(new Set(targets)).toEqual(new Set(['Downbook']));
});

test.each(['Debug', 'Release'])('%s builds Downbook for iPhone', name => {
  const {buildSettings} = all('XCBuildConfiguration').find(
    build => build.name === name && build.buildSettings.PRODUCT_NAME,
  );

  expect(buildSettings).toMatchObject({
    CODE_SIGN_ENTITLEMENTS: 'Downbook/Downbook.entitlements',
    MARKETING_VERSION: version,
    PRODUCT_BUNDLE_IDENTIFIER: '"com.downbook.app"',
    TARGETED_DEVICE_FAMILY: 1,
  });
});

test('the app starts in portrait, in English or Spanish', () => {
  expect(readText('ios/Downbook/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
  expect(info).toMatchObject({
    CFBundleLocalizations: ['en', 'es'],
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  });
});

test('the app has a scene, without which iOS 27 does not launch it', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, delegate] = scene.UISceneDelegateClassName.split('.');

  expect(readText(`ios/Downbook/${delegate}.swift`)).toContain(
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('the entitlements and Info.plist agree on one iCloud container', () => {
  expect(readPlist('Downbook.entitlements')).toEqual({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [CONTAINER],
    'com.apple.developer.ubiquity-container-identifiers': [CONTAINER],
  });
  expect(Object.keys(info.NSUbiquitousContainers)).toEqual([CONTAINER]);
});

test('the declared fonts are those that the project and the icon pod copy', () => {
  const fonts = [
    ...builtIn('PBXResourcesBuildPhase'),
    ...filesUnder(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
  ].filter(file => file.endsWith('.ttf'));

  expect(fonts).toContain('assets/fonts/BarlowCondensed-SemiBold.ttf');
  expect(info.UIAppFonts).toEqual(fonts.map(file => path.basename(file)));
});

test('the app asks for no permission', () => {
  expect(Object.keys(info).filter(key => /UsageDescription/.test(key))).toEqual(
    [],
  );
});

test('the privacy manifest ships, and declares no collected data', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  const reasons = manifest.NSPrivacyAccessedAPITypes.map(api => [
    api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    api.NSPrivacyAccessedAPITypeReasons,
  ]);

  expect(builtIn('PBXResourcesBuildPhase')).toContain(
    'ios/Downbook/PrivacyInfo.xcprivacy',
  );
  expect(manifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
  expect(Object.fromEntries(reasons)).toEqual({
    DiskSpace: ['E174.1'],
    FileTimestamp: ['C617.1'],
    SystemBootTime: ['35F9.1'],
    UserDefaults: ['CA92.1'],
  });
});

test('the asset catalogue holds its images, and what the launch screen names', () => {
  const storyboard = `ios/Downbook/${info.UILaunchStoryboardName}.storyboard`;
  const [image] = elements(storyboard, 'image');
  const [colour] = elements(storyboard, 'namedColor');
  const images = ['AppIcon.appiconset', `${image.name}.imageset`].flatMap(set =>
    JSON.parse(readText(`${ASSETS}/${set}/Contents.json`)).images.map(
      ({filename}) => `${ASSETS}/${set}/${filename}`,
    ),
  );

  expect(missing([...images, `${ASSETS}/${colour.name}.colorset`])).toEqual([]);
});

test('the icon is 1024 pixels with no alpha, as the App Store requires', () => {
  const RGB = 2;
  const png = readFileSync(`${ASSETS}/AppIcon.appiconset/AppIcon.png`);

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colourType: png[25],
  }).toEqual({width: 1024, height: 1024, colourType: RGB});
});
