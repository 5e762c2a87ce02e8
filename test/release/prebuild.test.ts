import { after, before, describe, test } from 'node:test';

import { expect } from 'expect';

import { listAndroidPermissions } from './support/androidPermissions';
import { createNativeProject } from './support/nativeProject';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Smidge/Info.plist';
const APP_ENTITLEMENTS = 'ios/Smidge/Smidge.entitlements';
const MONITOR_ENTITLEMENTS = 'ios/.targets/FocusMonitor/generated.entitlements';
const XCODE_PROJECT = 'ios/Smidge.xcodeproj/project.pbxproj';

const env = { APP_ID: 'com.example.smidge', PASSKEY_RP_ID: 'smidge.example.com' };
// Prebuild copies these files without validating their keys.
const firebaseFiles = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

const defaultProject = createNativeProject();
const firebaseProject = createNativeProject();

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

before(async () => {
  await defaultProject.runPrebuild({ env });
  await firebaseProject.runPrebuild({ env, files: firebaseFiles });
});

after(() => {
  defaultProject.deleteDirectory();
  firebaseProject.deleteDirectory();
});

for (const { title, project, hasFirebase } of [
  { title: 'without Firebase files', project: defaultProject, hasFirebase: false },
  { title: 'with Firebase files', project: firebaseProject, hasFirebase: true },
]) {
  describe(title, () => {
    test('acceptance 10: Android has no notification, microphone or location permission', async () => {
      expect(await listAndroidPermissions(project)).toEqual([
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    test('acceptance 10: iOS has no push notification entitlement', () => {
      expect(findCaptures(project.readFile(APP_ENTITLEMENTS), /<key>(.+)<\/key>/g)).toEqual([
        'com.apple.developer.associated-domains',
        'com.apple.developer.family-controls',
        'com.apple.security.application-groups',
      ]);
    });

    test('iOS has no microphone or location permission', () => {
      expect(findCaptures(project.readFile(INFO_PLIST), /NS(\w+)UsageDescription/g)).toEqual([
        'Camera',
        // A build phase of expo-dev-launcher removes this key from release builds.
        'LocalNetwork',
        'PhotoLibrary',
        'PhotoLibraryAdd',
      ]);
    });

    test('iOS has no background mode', () => {
      expect(project.readFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
    });

    for (const platform of ['ios', 'android']) {
      test(`${platform} links Firebase only if it is configured`, async () => {
        const names = (await project.listReactNativeModules(platform)).map(({ name }) => name);

        expect(names.includes('@react-native-firebase/app')).toBe(hasFirebase);
        expect(names.includes('@react-native-firebase/crashlytics')).toBe(hasFirebase);
      });
    }

    test('iOS initializes Firebase only if it is configured', () => {
      const appDelegate = project.readFile('ios/Smidge/AppDelegate.swift');

      expect(appDelegate.includes('FirebaseApp.configure()')).toBe(hasFirebase);
    });

    test('Android applies the Crashlytics Gradle plugin only if Firebase is configured', () => {
      const buildScript = project.readFile('android/app/build.gradle');

      expect(buildScript.includes('com.google.firebase.crashlytics')).toBe(hasFirebase);
    });
  });
}

describe('focus mode', () => {
  async function findFocusModule(platform) {
    const modules = await defaultProject.listExpoModules(platform);
    return modules.find(({ packageName }) => packageName === 'focus-mode');
  }

  test('is autolinked on iOS', async () => {
    expect(await findFocusModule('apple')).toMatchObject({
      pods: [{ podName: 'FocusMode' }],
      modules: [{ class: 'FocusModeModule' }],
    });
  });

  test('is not linked on Android', async () => {
    expect(await findFocusModule('android')).toBeUndefined();
  });

  test('the app embeds the monitor extension', () => {
    expect(defaultProject.readFile(XCODE_PROJECT)).toContain(
      'FocusMonitor.appex in Embed Foundation Extensions',
    );
  });

  test('the extension has the bundle identifier suffix that ShieldStorage removes', () => {
    const source = defaultProject.readFile('modules/focus-mode/ios/monitor/ShieldStorage.swift');
    const [suffix] = findCaptures(source, /replacingOccurrences\(of: "(.+?)"/g);

    expect(defaultProject.readFile(XCODE_PROJECT)).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${env.APP_ID}${suffix}"`,
    );
  });

  test('the app and the extension have the same deployment target', () => {
    const xcodeProject = defaultProject.readFile(XCODE_PROJECT);
    const versions = findCaptures(xcodeProject, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g);

    expect(new Set(versions).size).toBe(1);
  });

  for (const path of [APP_ENTITLEMENTS, MONITOR_ENTITLEMENTS]) {
    test(`${path} grants Family Controls and the app group`, () => {
      const entitlements = defaultProject.readFile(path);

      expect(entitlements).toMatch(/family-controls<\/key>\s*<true\/>/);
      expect(entitlements).toContain(`<string>group.${env.APP_ID}</string>`);
    });
  }
});

describe('app configuration', () => {
  test('iOS associates passkeys with PASSKEY_RP_ID', () => {
    expect(defaultProject.readFile(APP_ENTITLEMENTS)).toContain(
      'webcredentials:smidge.example.com',
    );
  });

  test('Android backup is off', () => {
    expect(defaultProject.readFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test("Android raises AsyncStorage's size limit", () => {
    expect(defaultProject.readFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=512',
    );
  });

  test('iOS embeds the four Nunito files', () => {
    const styles = findCaptures(defaultProject.readFile(INFO_PLIST), /Nunito_\d+(\w+)\.ttf/g);

    expect(styles).toEqual(['Bold', 'ExtraBold', 'Regular', 'SemiBold']);
  });

  test('Android registers Nunito under its PostScript names', () => {
    const application = defaultProject.readFile(
      'android/app/src/main/java/com/example/smidge/MainApplication.kt',
    );

    expect(findCaptures(application, /addCustomFont\(this, "(.+?)"/g)).toEqual([
      'Nunito-Bold',
      'Nunito-ExtraBold',
      'Nunito-Regular',
      'Nunito-SemiBold',
    ]);
  });
});
