import { AccessibilityInfo } from 'react-native';

// The library's own `Toast.show` goes to the window that was drawn last, which may lie under a dialog.
let windows = [];
let latest;

const showOnTop = shown => windows.at(-1)?.current?.show(shown);

/** Adds the ref of a window's Toast above the others, and gives the function that takes it away. */
export const addToastWindow = added => {
  windows = [...windows, added];
  return () => {
    windows = windows.filter(other => other !== added);
  };
};

/** A short message at the foot of the screen. `action` is `{label, onPress}`, such as Undo. */
export const toast = (message, { action, isError = false } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = action || isError ? 8000 : 3500;
  latest = { text1: message, visibilityTime, props: { action, isError } };
  showOnTop(latest);
};

/** Shows a toast again in the window that is now on top, unless it was replaced or hidden. */
export const handOnToast = shown => {
  if (shown && shown === latest) {
    showOnTop(shown);
  }
};

export const hideToast = () => {
  latest = undefined;
  windows.forEach(({ current }) => current?.hide());
};

export const toastError = error => toast(error.message, { isError: true });
