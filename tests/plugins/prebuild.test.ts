/** @jest-environment node */
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runPrebuild } from './run-prebuild';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'putback-prebuild-'));

const readText = filePath => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const readAndroidXml = filePath => XML.parseXMLAsync(readText(`android/app/src/${filePath}`));
const readMainActivity = () => readText('android/app/src/main/java/app/putback/MainActivity.kt');
const readPlist = fileName => plist.parse(readText(`ios/Putback/${fileName}`));
const listAttributes = (elements = [], name) => elements.flatMap(({ $ }) => $[name] ?? []);

/** Applies the manifest merger's removal rule to the main and `buildType` manifests. */
async function readPermissions(buildType) {
  const manifests = await Promise.all(
    ['main', buildType].map(name => readAndroidXml(`${name}/AndroidManifest.xml`))
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission']);
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removed = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return { removed, requested: elements.map(getName).filter(name => !removed.includes(name)) };
}

async function readApplication() {
  return (await readAndroidXml('main/AndroidManifest.xml')).manifest.application[0];
}

async function readIntentFilters() {
  return (await readApplication()).activity[0]['intent-filter'].map(({ data }) => ({
    schemes: listAttributes(data, 'android:scheme'),
    mimeTypes: listAttributes(data, 'android:mimeType')
  }));
}

beforeAll(() => runPrebuild(outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('requests only the camera, microphone and vibration in a release build', async () => {
    expect((await readPermissions('release')).requested).toEqual([
      'CAMERA',
      'RECORD_AUDIO',
      'VIBRATE'
    ]);
  });

  it.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    "removes a library's %s permission from a release build",
    async permission => {
      expect((await readPermissions('release')).removed).toContain(permission);
    }
  );

  it('lets a development build reach Metro', async () => {
    expect((await readPermissions('debug')).requested).toContain('INTERNET');
  });

  it('disables backup', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules'
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes app storage from %s', async section => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');

    expect(listAttributes(rules['data-extraction-rules'][section][0].exclude, 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external'])
    );
  });

  it('builds expo-camera from source without ML Kit', () => {
    const { autolinking } = JSON.parse(readText('package.json')).expo;

    expect(autolinking.android.buildFromSource).toContain('expo-camera');
    expect(readText('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false'
    );
  });

  it('opens project files from other apps', async () => {
    expect(await readIntentFilters()).toContainEqual({
      schemes: expect.arrayContaining(['content']),
      mimeTypes: ['application/vnd.putback+zip', 'application/zip', 'application/octet-stream']
    });
  });

  it('clears the file of a restored intent before React Native reads it', () => {
    expect(readMainActivity()).toMatch(
      /fun onCreate\(.*savedInstanceState != null.*intent\.setData\(null\).*super\.onCreate\(/s
    );
  });

  it('stores a new intent, so that a starting app finds its file', () => {
    expect(readMainActivity()).toMatch(/class MainActivity.*fun onNewIntent.*setIntent\(intent\)/s);
  });

  it("opens the development client's URL, which has no MIME type", async () => {
    expect(await readIntentFilters()).toContainEqual({
      schemes: ['putback', 'exp+putback'],
      mimeTypes: []
    });
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    expect(await readAndroidXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')).toHaveProperty(
      'adaptive-icon.monochrome'
    );
  });
});

describe('iOS', () => {
  it('excludes Documents from backup before React Native starts', () => {
    expect(readText('ios/Putback/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*URL\.documentsDirectory.*isExcludedFromBackup = true.*startReactNative/s
    );
  });

  it('explains each permission and declares no other', () => {
    const usageEntries = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription')
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photograph and film your work'),
      NSMicrophoneUsageDescription: expect.stringContaining('only when you turn audio on'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher')
    });
  });

  it('strips the local network permission from a release build', () => {
    expect(readText('ios/Putback.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release'
    );
  });

  it('keeps the debug tables out of the release bytecode', () => {
    expect(readText('ios/Putback.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE = ');
  });

  it('hides Documents from the Files app', () => {
    expect(readPlist('Info.plist').UIFileSharingEnabled).toBeUndefined();
  });

  it('owns the .putback document type', () => {
    const { CFBundleDocumentTypes, UTExportedTypeDeclarations } = readPlist('Info.plist');
    const [{ UTTypeIdentifier, UTTypeTagSpecification }] = UTExportedTypeDeclarations;

    expect(UTTypeTagSpecification['public.filename-extension']).toEqual(['putback']);
    expect(CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: [UTTypeIdentifier] }
    ]);
  });

  it("receives a copy of an opened file, never the user's original", () => {
    expect(readPlist('Info.plist').LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: []
    });
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'declares a reason for the %s APIs',
    category => {
      expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)])
      });
    }
  );
});
