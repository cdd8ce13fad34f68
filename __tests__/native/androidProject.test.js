import {existsSync} from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {
  elements,
  filesUnder,
  readText,
  readXml,
} from '../../test/native/projectFiles';

const SOURCES = 'android/app/src';
const KOTLIN = `${SOURCES}/main/java/com/downbook/app`;

const manifestOf = variant => `${SOURCES}/${variant}/AndroidManifest.xml`;
const libraryManifests = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(file => existsSync(file));

const gradle = readText('android/app/build.gradle');
const [application] = elements(manifestOf('main'), 'application');
const [activity] = elements(manifestOf('main'), 'activity');

/** What is left when manifests are merged. */
function permissionsOf(manifests) {
  const requests = manifests.flatMap(file => elements(file, 'uses-permission'));
  const removed = requests
    .filter(request => request['tools:node'] === 'remove')
    .map(request => request['android:name']);
  return requests
    .map(request => request['android:name'])
    .filter(name => !removed.includes(name));
}

test.each([
  ['release', []],
  ['debug', ['android.permission.INTERNET']],
])('with its libraries, a %s build asks for %j', (variant, permissions) => {
  expect(
    permissionsOf([
      manifestOf(variant),
      manifestOf('main'),
      ...libraryManifests,
    ]),
  ).toEqual(permissions);
});

test('the only permission that a library asks for is known', () => {
  expect(permissionsOf(libraryManifests)).toEqual([
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('records stay out of the automatic cloud backup', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('only the debug build is signed with the debug key', () => {
  const signed = [...gradle.matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g)];

  expect(signed.map(([, buildType]) => buildType)).toEqual(['debug']);
});

test('the id and the version are Downbook’s', () => {
  expect(gradle).toContain('applicationId "com.downbook.app"');
  expect(gradle).toContain(`versionName "${version}"`);
});

test('the manifest names real classes, which start the app', () => {
  const source = element =>
    readText(`${KOTLIN}/${element['android:name'].slice(1)}.kt`);

  expect(source(application)).toContain('class MainApplication');
  expect(source(activity)).toContain(`String = "${appName}"`);
});

test('the app runs in portrait, in English or Spanish, and handles Back itself', () => {
  expect(activity['android:screenOrientation']).toBe('portrait');
  expect(application['android:enableOnBackInvokedCallback']).toBe('false');
  expect(
    elements(`${SOURCES}/main/res/xml/locale_config.xml`, 'locale'),
  ).toEqual([{'android:name': 'en'}, {'android:name': 'es'}]);
});

test('the share library’s file provider serves the caches folder', () => {
  expect(
    elements(
      'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
      'cache-path',
    ),
  ).toMatchObject([{path: '/'}]);
});

test('every XML file parses, and names only resources that exist', () => {
  const defined = filesUnder(`${SOURCES}/main/res`).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? ['color', 'string', 'style'].flatMap(tag =>
          elements(file, tag).map(({name}) => `@${tag}/${name}`),
        )
      : `@${type}/${path.parse(file).name}`;
  });
  const fromAppCompat = reference => reference.includes('/abc_');
  const named = filesUnder(SOURCES)
    .filter(file => file.endsWith('.xml'))
    .flatMap(file => String(readXml(file)).match(/@\w+\/\w+/g) ?? [])
    .filter(reference => !fromAppCompat(reference));

  expect(named).toContain('@mipmap/ic_launcher_foreground');
  expect(named.filter(reference => !defined.includes(reference))).toEqual([]);
});
