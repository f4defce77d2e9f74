import { NativeEventEmitter, NativeModules } from 'react-native';

// React Native reports keys only in text fields, so KeyboardScanner.kt and ScannerWindow.swift gather the rest.
export const keyboardScanner = {
  subscribe: onCode => {
    // Only iOS needs a module to send events.
    const events = new NativeEventEmitter(NativeModules.KeyboardScanner);
    const subscription = events.addListener('keyboardScan', onCode);
    return () => subscription.remove();
  },
};
