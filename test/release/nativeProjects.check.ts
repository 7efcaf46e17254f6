// Checks the native projects that `npm run native` has generated.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { IOSConfig } from 'expo/config-plugins';

const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';
const APP_GROUP = 'com.apple.security.application-groups';

const read = (path: string) => readFileSync(path, 'utf8');
const all = (pattern: RegExp, text: string) =>
  Array.from(text.matchAll(pattern), (match) => match[1]);
const keysOf = (plist: string) => all(/<key>(.+?)<\/key>/g, read(plist));
const unquote = (text: string) => text.replaceAll('"', '');

const autolink = (...command: string[]) =>
  JSON.parse(execFileSync('npx', ['expo-modules-autolinking', ...command, '--json']).toString());

const project = IOSConfig.XcodeUtils.getPbxproj('.');
const manifest = read('android/app/src/main/AndroidManifest.xml');

function fileOf(targetName: string, setting: string) {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
  });
  return `ios/${unquote(buildSettings[setting])}`;
}

const TARGETS = {
  Leeway: [TIME_SENSITIVE, APP_GROUP],
  ExpoWidgetsTarget: [APP_GROUP],
  LeewayWatch: [TIME_SENSITIVE],
};

for (const [target, entitlements] of Object.entries(TARGETS)) {
  test(`the target ${target} has its entitlements, and no others`, () => {
    assert.deepEqual(keysOf(fileOf(target, 'CODE_SIGN_ENTITLEMENTS')).sort(), entitlements);
  });

  test(`the target ${target} has no camera, microphone, location, contacts or tracking text`, () => {
    assert.doesNotMatch(
      keysOf(fileOf(target, 'INFOPLIST_FILE')).join(),
      /Camera|Microphone|Location|Contacts|Tracking|FaceID/,
    );
  });
}

test('the app embeds the watch app and the Live Activity', () => {
  const source = read('ios/Leeway.xcodeproj/project.pbxproj');

  assert.match(source, /LeewayWatch\.app in Embed Watch Content/);
  assert.match(source, /ExpoWidgetsTarget\.appex in Embed/);
});

test('the app declares Live Activities and alarms', () => {
  const keys = keysOf('ios/Leeway/Info.plist');

  assert.ok(keys.includes('NSSupportsLiveActivities'));
  assert.ok(keys.includes('NSAlarmKitUsageDescription'));
});

test("the intent is compiled into the app's own target", () => {
  const [appTarget] = IOSConfig.Target.findNativeTargetByName(project, 'Leeway');
  const sources = project.pbxSourcesBuildPhaseObj(appTarget).files.map((file) => file.comment);

  assert.ok(sources.includes('AddTaskIntent.swift in Sources'));
});

test('on Android, neither the app nor any library asks for camera, microphone, location, contacts or tracking', () => {
  const folders = [
    ...autolink('resolve', '--platform', 'android').modules.flatMap(
      (module) => module.projects ?? [],
    ),
    ...Object.values(autolink('react-native-config', '--platform', 'android').dependencies).map(
      (library) => library.platforms.android,
    ),
  ].map((library) => library.sourceDir);
  const manifests = folders
    .map((folder) => `${folder}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(read);

  const asked = all(/<uses-permission[^>]*?android:name="(.+?)"/g, manifest + manifests.join());
  const removed = all(/android:name="(.+?)" tools:node="remove"/g, manifest);

  assert.ok(
    manifests.some((library) => library.includes('CAMERA')),
    "the image picker's own manifest was read",
  );
  assert.doesNotMatch(
    asked.filter((name) => !removed.includes(name)).join(),
    /CAMERA|RECORD_AUDIO|MICROPHONE|LOCATION|CONTACTS|AD_ID/,
  );
});

test('on Android, the app may set exact alarms', () => {
  assert.match(manifest, /permission\.USE_EXACT_ALARM"\/>/);
  assert.match(manifest, /permission\.SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);
});

for (const [platform, modules] of Object.entries({
  apple: ['system-alarms', 'watch-session'],
  android: ['block-notification', 'system-alarms'],
})) {
  test(`the local modules are linked on ${platform}`, () => {
    const linked = autolink('resolve', '--platform', platform).modules.map(
      (module) => module.packageName,
    );

    assert.deepEqual(
      modules.filter((name) => !linked.includes(name)),
      [],
    );
  });
}

test("on iOS, a cue's buttons and the watch are heard from the launch on, without JavaScript", () => {
  const subscribers = autolink('resolve', '--platform', 'apple').modules.flatMap(
    (module) => module.appDelegateSubscribers,
  );

  assert.ok(subscribers.includes('CueButtonsStarter'));
  assert.ok(subscribers.includes('WatchSessionStarter'));
});
