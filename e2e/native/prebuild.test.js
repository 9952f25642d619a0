import { cp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '@daymark/dev/server/expoCli.js';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import mobilePackage from '../../mobile/package.json';
import { BUILD_ENVIRONMENT, createTemporaryDirectory, MOBILE_DIRECTORY } from './mobileProject.js';

const { Manifest } = configPlugins.AndroidConfig;
const MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, '../node_modules');

const projectDirectory = await createTemporaryDirectory();
const getProjectPath = (relativePath) => path.join(projectDirectory, relativePath);
const readPlist = async (name) => plist.parse(await readFile(getProjectPath(`ios/Daymark/${name}`), 'utf8'));
const readManifest = () =>
  Manifest.readAndroidManifestAsync(getProjectPath('android/app/src/main/AndroidManifest.xml'));

/** Returns the permissions in the installed packages' manifests, which Gradle merges into the app's manifest. */
async function listLibraryPermissions() {
  const packageNames = [...(await readdir(MODULES_DIRECTORY)), ...Object.keys(mobilePackage.dependencies)];
  const manifests = await Promise.all(
    packageNames.map((name) =>
      readFile(path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'), 'utf8').catch(() => ''),
    ),
  );
  return Array.from(manifests.join('').matchAll(/<uses-permission\s+android:name="([^"]+)"/g), ([, name]) => name);
}

beforeAll(async () => {
  const filter = (sourcePath) =>
    !['node_modules', 'ios', 'android'].includes(path.relative(MOBILE_DIRECTORY, sourcePath));
  await cp(MOBILE_DIRECTORY, projectDirectory, { recursive: true, filter });
  await symlink(MODULES_DIRECTORY, getProjectPath('node_modules'));
  await runExpo(['prebuild', '--no-install'], { projectDirectory, environment: BUILD_ENVIRONMENT });
});
afterAll(() => rm(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  test('has the name, version and URL scheme', async () => {
    const info = await readPlist('Info.plist');

    expect(info).toMatchObject({ CFBundleDisplayName: 'Daymark', CFBundleShortVersionString: mobilePackage.version });
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual([
      'daymark',
      BUILD_ENVIRONMENT.APP_ID,
    ]);
  });

  test('asks only for Face ID', async () => {
    const usageDescriptions = Object.entries(await readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageDescriptions).toEqual([
      ['NSFaceIDUsageDescription', 'Daymark uses Face ID to sign you in without your password.'],
    ]);
  });

  test('has only the background mode of the notification job, and requires HTTPS', async () => {
    expect(await readPlist('Info.plist')).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });

  test('has no entitlement except the associated domains', async () => {
    expect(await readPlist('Daymark.entitlements')).toEqual({
      'com.apple.developer.associated-domains': ['applinks:bi.example.org', 'applinks:example.net'],
    });
  });
});

describe('the Android project', () => {
  test('opens the URL scheme and the verified platform links', async () => {
    const activity = Manifest.getMainActivityOrThrow(await readManifest());
    const linkFilters = activity['intent-filter']
      .filter(({ data }) => data)
      .map((filter) => ({
        isVerified: filter.$?.['android:autoVerify'] === 'true',
        data: filter.data.map(({ $ }) => Object.values($)),
      }));

    expect(linkFilters).toEqual([
      { isVerified: false, data: [['daymark']] },
      { isVerified: true, data: [['https', 'bi.example.org', '/']] },
      { isVerified: true, data: [['https', 'example.net', '/insights/']] },
    ]);
  });

  test('keeps only the permissions that the app uses', async () => {
    const declarations = (await readManifest()).manifest['uses-permission'].map(({ $ }) => $);
    const getName = (declaration) => declaration['android:name'];
    const removedNames = declarations.filter((declaration) => declaration['tools:node'] === 'remove').map(getName);
    const mergedNames = new Set([...declarations.map(getName), ...(await listLibraryPermissions())]);

    expect(removedNames).toContain('com.google.android.c2dm.permission.RECEIVE');
    expect([...mergedNames].filter((name) => !removedNames.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]);
  });

  test('is excluded from backups and allows no cleartext traffic', async () => {
    const attributes = Manifest.getMainApplicationOrThrow(await readManifest()).$;

    expect(attributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(attributes).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('is not mirrored in a right-to-left locale', async () => {
    expect(Manifest.getMainApplicationOrThrow(await readManifest()).$['android:supportsRtl']).toBe('false');
  });

  test('has no preview in the app switcher', async () => {
    const activityPath = `android/app/src/main/java/${BUILD_ENVIRONMENT.APP_ID.replaceAll('.', '/')}/MainActivity.kt`;
    const activitySource = await readFile(getProjectPath(activityPath), 'utf8');

    expect(activitySource).toContain('import android.os.Build');
    expect(activitySource).toMatch(/setRecentsScreenshotEnabled\(false\)\s+else .+FLAG_SECURE/);
  });

  test('has the launcher, splash and notification icons', async () => {
    const resourcePaths = await readdir(getProjectPath('android/app/src/main/res'), { recursive: true });

    expect(resourcePaths.map((resourcePath) => path.parse(resourcePath).name)).toEqual(
      expect.arrayContaining([
        'ic_launcher_foreground',
        'ic_launcher_monochrome',
        'splashscreen_logo',
        'notification_icon',
      ]),
    );
  });
});
