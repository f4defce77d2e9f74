import { TOUCH_TARGET } from '../../styles/theme';

// A tap often puts another control under the finger. So for a moment its spot takes no other tap.

export const SECOND_TAP_MS = 500;
export const TAP_REACH = TOUCH_TARGET / 2;

const listeners = new Set();
let spot;
let timer;

const setSpot = next => {
  spot = next;
  listeners.forEach(listener => listener());
};

/** A press by keyboard or screen reader has no spot, so it is neither noted nor held back. */
export const lastTap = {
  spot: () => spot,
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  note: ({ pageX, pageY } = {}) => {
    if (pageX) {
      clearTimeout(timer);
      timer = setTimeout(() => setSpot(undefined), SECOND_TAP_MS);
      setSpot({ pageX, pageY });
    }
  },
  isNear: ({ pageX, pageY } = {}) =>
    Boolean(spot && pageX) && Math.hypot(pageX - spot.pageX, pageY - spot.pageY) < TAP_REACH,
};
