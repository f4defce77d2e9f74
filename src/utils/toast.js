import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

let latest;

/** A short message at the foot of the screen. `action` is `{label, onPress}`, such as Undo. */
export const toast = (message, { action, isError = false } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = action || isError ? 8000 : 3500;
  latest = { text1: message, visibilityTime, props: { action, isError } };
  Toast.show(latest);
};

/** Shows a toast again in the window that is now on top, unless it was replaced or hidden. */
export const handOnToast = shown => {
  if (shown && shown === latest) {
    Toast.show(shown);
  }
};

export const hideToast = () => {
  latest = undefined;
  Toast.hide();
};

export const toastError = error => toast(error.message, { isError: true });
