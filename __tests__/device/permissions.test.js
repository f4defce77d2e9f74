import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import * as theme from '../../src/styles/theme';

const read = path => readFileSync(path, 'utf8');
const capturesIn = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort();

const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/Ambervial/Info.plist');

test('with what its libraries merge in, Android asks for these permissions alone', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(read);
  const asked = capturesIn(
    [manifest, ...libraryManifests].join(),
    /<uses-permission[^>]*android:name="(?:android\.permission\.)?([\w.]+)"/g,
  );
  const removed = capturesIn(manifest, /android\.permission\.(\w+)" tools:node="remove"/g);

  expect([...new Set(asked)].filter(name => !removed.includes(name))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'health.READ_BLOOD_GLUCOSE',
    'health.READ_BLOOD_PRESSURE',
    'health.READ_EXERCISE',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEART_RATE',
    'health.READ_STEPS',
    'health.READ_WEIGHT',
  ]);
});

test('iOS explains each request in both languages, and asks for no background work', () => {
  const purposes = [
    'Camera',
    'HealthShare',
    'HealthUpdate',
    'LocalNetwork',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ];
  const french = read('ios/Ambervial/fr.lproj/InfoPlist.strings');

  expect(capturesIn(infoPlist, /NS(\w+)UsageDescription<\/key>\s*<string>\w/g)).toEqual(purposes);
  expect(capturesIn(french, /NS(\w+)UsageDescription" = "\w/g)).toEqual(purposes);
  expect(infoPlist).not.toContain('UIBackgroundModes');
});

test('both platforms bundle every font, and iOS registers it', () => {
  const fonts = Object.values(theme.fonts)
    .map(name => `${name}.ttf`)
    .sort();
  const project = read('ios/Ambervial.xcodeproj/project.pbxproj');
  const paths = fonts.map(name => `node_modules/lato-webfont/fonts/${name}`);

  expect(capturesIn(read('android/app/build.gradle'), /"(\S+\.ttf)"/g)).toEqual(fonts);
  expect(capturesIn(project, /path = "\.\.\/(\S+\.ttf)"/g).filter(existsSync)).toEqual(paths);
  expect(capturesIn(project, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(fonts);
  expect(capturesIn(infoPlist, />(\S+\.ttf)</g)).toEqual(
    [...fonts, 'MaterialDesignIcons.ttf'].sort(),
  );
});
