import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { DARK, LIGHT } from '@/lib/theme';

const scratch = mkdtempSync(join(tmpdir(), 'site-rotation-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Generates the native projects in a scratch folder, which needs no platform SDK. */
function prebuild(platform, env = {}) {
  const root = join(scratch, platform);
  for (const path of ['app.config.ts', 'package.json', 'assets'])
    cpSync(path, join(root, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  const args = [
    'prebuild',
    '--no-install',
    '--platform',
    platform,
    '--template',
    resolve('node_modules/expo/template.tgz'),
  ];
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: root,
    stdio: 'pipe',
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  return (path) => readFileSync(join(root, path), 'utf8');
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const permissionsIn = (manifest, removed) =>
  [...manifest.matchAll(/<uses-permission[^>]*?android:name="android.permission.(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);

let read;
beforeAll(() => void (read = prebuild('all')), 120_000);

test('iOS launches through a scene, and says that it needs no export licence', () => {
  const plist = read('ios/SiteRotation/Info.plist');
  expect(plist).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
  expect(plist).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
});

test('both builds are numbered by the version, and laid out left to right', () => {
  expect(read('ios/SiteRotation/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>10300</);
  expect(read('android/app/build.gradle')).toContain('versionCode 10300');
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /ExpoLocalization_supportsRTL"[^>]*>false</,
  );
  expect(read('ios/SiteRotation/Info.plist')).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false/);
});

test("the splash has the page's colour in the light and in the dark", () => {
  expect(read('ios/SiteRotation/Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  for (const [folder, { page }] of [
    ['values', LIGHT],
    ['values-night', DARK],
  ])
    expect(read(`android/app/src/main/res/${folder}/colors.xml`)).toContain(
      `"splashscreen_background">${page}<`,
    );
});

test("Reanimated is a release that keeps a sheet's place, and one that Expo Go accepts", () => {
  const json = (path) => JSON.parse(readFileSync(`node_modules/${path}.json`, 'utf8'));
  const [major, minor, patch] = json('react-native-reanimated/package').version.split('.');
  expect(json('expo/bundledNativeModules')['react-native-reanimated']).toContain(`${major}.${minor}.`);
  expect(Number(patch)).toBeGreaterThanOrEqual(5);
});

test('a production build has no permission, no backup, no usage string and a roomy database', () => {
  expect(permissionsIn(read(MANIFEST), false)).toEqual([]);
  expect(read(MANIFEST)).toContain('android:allowBackup="false"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  expect(read('ios/SiteRotation/Info.plist')).not.toMatch(
    /UsageDescription|RCTAsyncStorageExcludeFromBackup/,
  );

  // Gradle merges in what each library asks for, unless the app's manifest removes it.
  const asked = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => permissionsIn(readFileSync(path, 'utf8'), false));
  expect(asked).toContain('INTERNET');
  expect(permissionsIn(read(MANIFEST), true)).toEqual(expect.arrayContaining(asked));
});

test('a development build can reach Metro, and has no other permission', () => {
  expect(permissionsIn(prebuild('android', { APP_VARIANT: 'development' })(MANIFEST), false)).toEqual([
    'INTERNET',
  ]);
});
