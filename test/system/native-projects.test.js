// What `expo prebuild` writes for Xcode and Gradle. Neither is needed to write it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { root } from '../../scripts/run.js';
import { scratchFolder } from '../support/machine.js';

describe('the native projects', () => {
  const folder = scratchFolder();
  const read = (file) => readFileSync(join(folder, file), 'utf8');

  before(async () => {
    for (const name of ['app.json', 'package.json', 'assets']) {
      cpSync(join(root, 'mobile', name), join(folder, name), { recursive: true });
    }
    symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'));
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const command = [join(root, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'];
    await promisify(execFile)(process.execPath, command, { cwd: folder, env });
  });

  it('use the scene life cycle on iOS, without which the app quits at launch', () => {
    assert.match(read('ios/Karibu/Info.plist'), /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</s);
    assert.match(read('ios/Karibu/AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  });

  it('ask on iOS for the camera, contacts and photos alone, in our own words', () => {
    const plist = read('ios/Karibu/Info.plist');
    const asked = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g)];
    assert.deepEqual(asked.map(([, what]) => what).sort(), ['Camera', 'Contacts', 'PhotoLibrary']);
    for (const [, , words] of asked) assert.match(words, /^Karibu (uses|shows) /);
    assert.doesNotMatch(plist, /UIBackgroundModes/);
  });

  it('ask on Android for no more than the app uses, and keep its data out of cloud backups', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const permissions = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"(.*)/g)];
    const named = (isBlocked) =>
      permissions.filter(([, , rest]) => rest.includes('node="remove"') === isBlocked).map(([, name]) => name);
    assert.deepEqual(
      named(false).filter((name) => name !== 'MODIFY_AUDIO_SETTINGS'),
      ['CAMERA', 'INTERNET', 'READ_CONTACTS', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
    );
    assert.deepEqual(named(true), ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'WRITE_CONTACTS']);
    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('keep their light colours in dark mode', () => {
    assert.match(read('ios/Karibu/Info.plist'), /UIUserInterfaceStyle<\/key>\s*<string>Light</);
    assert.match(read('android/app/src/main/res/values/strings.xml'), /user_interface_style"[^>]*>light</);
  });
});
