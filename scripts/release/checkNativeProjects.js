import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../runExpo.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const GRANTED_PERMISSION =
  /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
const USAGE_DESCRIPTION_KEY = /NS(Camera|Microphone|PhotoLibrary\w*)UsageDescription/g;
const SPACE_BETWEEN_TAGS = /(?<=>)\s+(?=<)/g;

/** No public key has a SHA-256 hash of all zeros. */
const UNMATCHABLE_PIN =
  '<key>NSPinnedDomains</key><dict><key>googleapis.com</key><dict>' +
  '<key>NSIncludesSubdomains</key><true/><key>NSPinnedLeafIdentities</key><array><dict>' +
  `<key>SPKI-SHA256-BASE64</key><string>${Buffer.alloc(32).toString('base64')}</string></dict></array>`;

function isRemoved(manifest, name) {
  return new RegExp(`${name}"[^>]*tools:node="remove"`).test(manifest);
}

function checkAndroid(readFile) {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readFile('android/app/src/release/AndroidManifest.xml');
  const releasePermissions = [...manifest.matchAll(GRANTED_PERMISSION)]
    .map((match) => match[1])
    .filter((name) => !isRemoved(releaseManifest, name));
  return [
    [
      `android: the release declares only ${releasePermissions}`,
      releasePermissions.join() === 'CAMERA,MODIFY_AUDIO_SETTINGS',
    ],
    ...[
      'INTERNET',
      'TransportBackendDiscovery',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => [
      `android: no library can add ${name}`,
      isRemoved(manifest + releaseManifest, name),
    ]),
    [
      'android: text wraps by advance width',
      /useBoundsForWidth[^>]*>false</.test(readFile('android/app/src/main/res/values/styles.xml')),
    ],
    ['android: no cloud backup', manifest.includes('android:allowBackup="false"')],
    [
      'android: 50 MB of storage',
      readFile('android/gradle.properties').includes('AsyncStorage_db_size_in_MB=50'),
    ],
    [
      'android: Kannada app name',
      readFile('android/app/src/main/res/values-b+kn/strings.xml').includes('ಬೊಗಸೆ'),
    ],
  ];
}

function checkIos(readFile) {
  const infoPlist = readFile('ios/Bogase/Info.plist').replace(SPACE_BETWEEN_TAGS, '');
  const kannadaStrings = readFile('ios/Bogase/Supporting/kn.lproj/InfoPlist.strings');
  return [
    ['ios: googleapis.com is pinned to an unmatchable key', infoPlist.includes(UNMATCHABLE_PIN)],
    ['ios: Metro stays reachable', infoPlist.includes('<key>NSAllowsLocalNetworking</key><true/>')],
    ['ios: no background mode', !infoPlist.includes('UIBackgroundModes')],
    ['ios: Kannada app name', kannadaStrings.includes('ಬೊಗಸೆ')],
    [
      'ios: Kannada permission texts',
      infoPlist.match(USAGE_DESCRIPTION_KEY).every((key) => kannadaStrings.includes(key)),
    ],
  ];
}

/**
 * Generates both native projects and returns `[description, hasPassed]` for each check. It works
 * on a copy, so that a developer's own `android/` and `ios/` stay untouched.
 */
export function checkNativeProjects() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'bogase-prebuild-'));
  const readFile = (name) => readFileSync(path.join(projectDirectory, name), 'utf8');
  try {
    for (const name of PREBUILD_INPUTS)
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
    return [...checkAndroid(readFile), ...checkIos(readFile)];
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
