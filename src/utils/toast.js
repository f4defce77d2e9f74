import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

// A dialog that is closing would take the toast with it.
const DIALOG_CLOSE_MS = 40;

/** A short message at the foot of the screen. `action` is `{label, onPress}`, such as Undo. */
export const toast = (message, { action, isError = false } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = action || isError ? 8000 : 3500;
  setTimeout(
    () => Toast.show({ text1: message, visibilityTime, props: { action, isError } }),
    DIALOG_CLOSE_MS,
  );
};

export const hideToast = () => Toast.hide();

export const toastError = error => toast(error.message, { isError: true });
