import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import {AndroidConfig, IOSConfig} from 'expo/config-plugins';
import {describe, expect, test} from 'vitest';

const projectDirectory = path.resolve(import.meta.dirname, '..');

function readPlist(fileName) {
  return plist.parse(
    readFileSync(
      path.join(projectDirectory, 'ios/Samewhere', fileName),
      'utf8',
    ),
  );
}

describe('iOS', () => {
  const info = readPlist('Info.plist');

  test('has usage strings for camera, microphone and photos, and none for location', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('declares the URL scheme, universal links and Sign in with Apple', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['samewhere']);
    expect(readPlist('Samewhere.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': [
        'applinks:$(SAMEWHERE_LINK_HOST)',
      ],
    });
  });

  test('bundles the launch screen and a privacy manifest that declares no tracking', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const resources = project
      .pbxResourcesBuildPhaseObj()
      .files.map(file => file.comment);

    expect(resources).toContain('SplashScreen.storyboard in Resources');
    expect(resources).toContain('PrivacyInfo.xcprivacy in Resources');
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

describe('Android', async () => {
  const {manifest} = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const [application] = manifest.application;

  test('requests only the INTERNET permission', () => {
    const permissions = manifest['uses-permission']
      .filter(({$}) => $['tools:node'] !== 'remove')
      .map(({$}) => $['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET']);
  });

  test('disables backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('opens the URL scheme, and event and invite links of the configured host', () => {
    const filterValues = application.activity[0]['intent-filter']
      .filter(filter => filter.data)
      .map(filter => filter.data.flatMap(({$}) => Object.values($)));

    expect(filterValues).toEqual([
      ['samewhere'],
      ['https', '${linkHost}', '/e/', '/i/'],
    ]);
  });
});

test('both projects have the identifier app.samewhere', async () => {
  expect(
    IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectDirectory),
  ).toBe('app.samewhere');
  expect(
    await AndroidConfig.Package.getApplicationIdAsync(projectDirectory),
  ).toBe('app.samewhere');
});

describe('printBuildSettings', () => {
  const readSettings = serverUrl =>
    JSON.parse(
      execFileSync(process.execPath, ['scripts/printBuildSettings.mjs'], {
        cwd: projectDirectory,
        env: {EXPO_PUBLIC_SERVER_URL: serverUrl},
        stdio: 'pipe',
      }),
    );

  test('derives the link host from the server URL', () => {
    expect(readSettings('https://api.example.com:8443/').linkHost).toBe(
      'api.example.com',
    );
  });

  test('names the variable when the server URL has no scheme', () => {
    expect(() => readSettings('example.com')).toThrow('EXPO_PUBLIC_SERVER_URL');
  });
});
