// What `expo prebuild` would write into the Xcode and Gradle projects.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const SETTINGS = {
  CREWSCHED_APP_NAME: 'Sky Crew',
  CREWSCHED_APP_ID: 'jp.sky.crew',
  CREWSCHED_SERVER_URL: 'https://crew.example',
};

function jsonFrom(program: string, ...args: string[]) {
  const env = { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(String(execFileSync(process.execPath, [require.resolve(program), ...args, '--json'], { env })));
}

const config = jsonFrom('expo/bin/cli', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;

test('the build takes its name, id and server from settings', () => {
  expect([config.name, config.ios.bundleIdentifier, config.android.package, config.extra.serverUrl]).toEqual([
    'Sky Crew',
    'jp.sky.crew',
    'jp.sky.crew',
    'https://crew.example',
  ]);
});

/** Apple's classes that need a purpose string once any library names them. */
const PURPOSE_OF_CLASS = {
  ATTrackingManager: 'NSUserTrackingUsageDescription',
  AVAudioRecorder: 'NSMicrophoneUsageDescription',
  AVCaptureDevice: 'NSCameraUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CLLocationManager: 'NSLocationWhenInUseUsageDescription',
  CMMotionManager: 'NSMotionUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsFullAccessUsageDescription',
  EKReminder: 'NSRemindersFullAccessUsageDescription',
  MPMediaLibrary: 'NSAppleMusicUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  SFSpeechRecognizer: 'NSSpeechRecognitionUsageDescription',
};

function linkedAppleSource(): string {
  const linked = (command: string) => jsonFrom('expo/bin/autolinking', command, '--platform', 'ios');
  const folders = [
    ...linked('resolve').modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values<any>(linked('react-native-config').dependencies).map(({ root }) => root),
  ];
  return folders
    .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)))
    .filter((path) => /\.(swift|mm?)$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

function iosTests() {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  test('there is a scene manifest, without which iOS 27 ends the app at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('each protected call that a library links has its purpose', () => {
    const source = linkedAppleSource();
    const needed = Object.entries(PURPOSE_OF_CLASS).flatMap(([name, key]) => (source.includes(name) ? key : []));
    expect(needed).toEqual(expect.arrayContaining(['NSCameraUsageDescription', 'NSMotionUsageDescription']));
    expect(needed.filter((key) => !ios.infoPlist[key])).toEqual([]);
  });

  test("no purpose is a plugin's stock sentence, and each is in Japanese too", () => {
    const [english, japanese] = ['en', 'ja'].map((language) => require(join('..', config.locales[language])).ios);
    expect(Object.fromEntries(purposes)).toEqual(english);
    expect(japanese).toEqual(Object.fromEntries(purposes.map(([key]) => [key, expect.stringMatching(/。$/)])));
    // Prebuild puts each between quotes, unescaped.
    expect([english, japanese].flatMap(Object.values).join()).not.toMatch(/["\\]/);
  });

  test('an alert may be time-sensitive, and only the local network is exempt from HTTPS', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('the cached roster stays out of backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
}

function androidTests() {
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const named = (isBlocked: boolean) =>
    permissions
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('the app asks for no permission that it does not use', () => {
    expect(named(false)).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
    expect(named(true)).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO']));
  });

  test('the cached roster stays out of backups and phone-to-phone transfers', async () => {
    expect(application[0].$['android:allowBackup']).toBe('false');

    // Introspection leaves out the steps that write files.
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'crewsched-android-'));
    const { mods } = require('../plugins/withNoDataTransfer')({});
    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });
    const resource = application[0].$['android:dataExtractionRules'].slice(1);
    const rules = readFileSync(join(platformProjectRoot, `app/src/main/res/${resource}.xml`), 'utf8');
    rmSync(platformProjectRoot, { recursive: true });

    for (const route of ['cloud-backup', 'device-transfer']) {
      const section = rules.split(route)[1];
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        expect(section).toContain(`<exclude domain="${domain}" path="."/>`);
      }
    }
  });
}

describe(Platform.OS, Platform.select({ ios: iosTests, default: androidTests }));
