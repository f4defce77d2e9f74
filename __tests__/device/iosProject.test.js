import { readdirSync, readFileSync } from 'node:fs';

// Swift cannot run here. These tests check its wiring, and what it assumes of the libraries' sources.

const read = path => readFileSync(path, 'utf8');
const ours = name => read(`ios/Ambervial/${name}.swift`);

test('Xcode compiles every Swift file', () => {
  const project = read('ios/Ambervial.xcodeproj/project.pbxproj');
  const compiled = project.match(/\S+\.swift(?= in Sources \*\/,)/g);

  expect(compiled.sort()).toEqual(
    readdirSync('ios/Ambervial').filter(name => name.endsWith('.swift')),
  );
});

test('a reminder’s answer begins a background task before notify-kit completes it', () => {
  const notifyKit = read(
    'node_modules/react-native-notify-kit/ios/NotifeeCore/NotifeeCore+UNUserNotificationCenter.m',
  );

  expect(notifyKit).toContain('center.delegate = self;');
  expect(notifyKit).toMatch(/didReceiveNotifeeCoreEvent:event\];\s+completionHandler\(\);/);
  expect(ours('AppDelegate')).toContain('reminderResponder.start()');
  expect(ours('ReminderResponder')).toMatch(/keepRunning\(\)\s+notifyKit\?\./);
});

test('React Native is told to measure the window whenever it is laid out', () => {
  const deviceInfo = read('node_modules/react-native/React/CoreModules/RCTDeviceInfo.mm');

  expect(deviceInfo).toMatch(/interfaceFrameDidChange\)\s+name:RCTUserInterfaceStyleDidChange/);
  expect(ours('AppDelegate')).toContain('= RootViewController()');
  expect(ours('RootViewController')).toContain('name: .RCTUserInterfaceStyleDidChange');
});
