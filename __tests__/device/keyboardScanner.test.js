import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { keyboardScanner } from '../../src/device/keyboardScanner';

const read = path => readFileSync(path, 'utf8');

const codesHeard = () => {
  const codes = [];
  const unsubscribe = keyboardScanner.subscribe(code => codes.push(code));
  DeviceEventEmitter.emit('keyboardScan', '9506000111117');
  unsubscribe();
  DeviceEventEmitter.emit('keyboardScan', '042100007770');
  return codes;
};

afterEach(() => {
  jest.restoreAllMocks();
  delete NativeModules.KeyboardScanner;
});

test('on Android, codes arrive without a module until the listener leaves', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(codesHeard()).toEqual(['9506000111117']);
});

test('on iOS, the module is told to start and to stop', () => {
  const module = { addListener: jest.fn(), removeListeners: jest.fn() };
  NativeModules.KeyboardScanner = module;

  expect(codesHeard()).toEqual(['9506000111117']);
  expect(module.addListener.mock.calls).toEqual([['keyboardScan']]);
  expect(module.removeListeners.mock.calls).toEqual([[1]]);
});

test('both native projects are wired to send the event that the adapter awaits', () => {
  const activity = read('android/app/src/main/java/com/ambervial/app/MainActivity.kt');

  expect(activity).toContain('emitDeviceEvent("keyboardScan", code)');
  expect(activity).toMatch(/fun dispatchKeyEvent.*\s.*scanner\.takes\(event\)/);
  expect(read('ios/Ambervial/SceneDelegate.swift')).toContain('window = ScannerWindow(');
  expect(read('ios/Ambervial/ScannerWindow.swift')).toContain('Name("keyboardScan")');
  expect(read('ios/Ambervial/KeyboardScanner.m')).toContain('= @"keyboardScan"');
  expect(read('ios/Ambervial.xcodeproj/project.pbxproj')).toContain(
    'KeyboardScanner.m in Sources */,',
  );
});
