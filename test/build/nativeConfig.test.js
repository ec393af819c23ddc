import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

import { getExpoCommand, ROOT_DIRECTORY } from '../../dev/expoCli.js';

// `expo prebuild` writes into its project, so it runs on a copy.
const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/prebuild');
const { Manifest, Scheme } = configPlugins.AndroidConfig;

const readProjectFile = (file) => readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');

before(() => {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  cpSync(path.join(ROOT_DIRECTORY, 'app'), PROJECT_DIRECTORY, {
    recursive: true,
    filter: (source) => !['android', 'ios'].includes(path.basename(source)),
  });
  execFileSync(...getExpoCommand(PROJECT_DIRECTORY, ['prebuild', '--no-install']));
});

describe('the Android project', () => {
  let manifest;

  before(async () => {
    manifest = await Manifest.readAndroidManifestAsync(
      path.join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  test('disables cloud backup', () => {
    assert.equal(Manifest.getMainApplication(manifest).$['android:allowBackup'], 'false');
  });

  test('keeps the database out of device transfers', () => {
    assert.equal(
      Manifest.getMainApplication(manifest).$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
  });

  test('raises the storage cap', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  });

  test('follows the system theme', () => {
    assert.match(
      readProjectFile('android/app/src/main/res/values/strings.xml'),
      /name="expo_system_ui_user_interface_style"[^>]*>automatic</,
    );
  });

  test('registers the URL scheme', () => {
    assert.deepEqual(Scheme.getSchemesFromManifest(manifest), ['daymoon']);
  });

  test('requests only the permissions that the app uses', () => {
    const permissions = manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    assert.deepEqual(permissions, [
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/Daymoon/Info.plist'));

  test('excludes the storage from backup', () => {
    assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, true);
  });

  test('follows the system theme', () => {
    assert.equal(readInfoPlist().UIUserInterfaceStyle, 'Automatic');
  });

  test('registers the URL scheme', () => {
    assert.ok(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes.includes('daymoon'));
  });

  test('allows the background task', () => {
    assert.ok(readInfoPlist().UIBackgroundModes.includes('processing'));
  });

  test('declares no protected resource', () => {
    assert.deepEqual(
      Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription')),
      [],
    );
  });

  test('has no entitlement', () => {
    assert.deepEqual(plist.parse(readProjectFile('ios/Daymoon/Daymoon.entitlements')), {});
  });
});

test('a release build rejects an API URL without HTTPS', () => {
  const environment = { EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  const { stderr } = spawnSync(...getExpoCommand(PROJECT_DIRECTORY, ['export'], environment));

  assert.match(String(stderr), /EXPO_PUBLIC_API_URL must be an https:\/\/ URL/);
});
