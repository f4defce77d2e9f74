import { weakMapMemoize } from '@reduxjs/toolkit';
import { Dimensions } from 'react-native';
import { surroundings } from '../standIns/surroundings';

const currentScale = () => (surroundings.get().largeText ? 2 : 1);
const withScale = weakMapMemoize((size, fontScale) => ({ ...size, fontScale }));

// Icons set their size inline, so they keep it, as they do on a tablet.
const scaleTextStyles = () => {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) {
        style[property] = `calc(${style[property]} * var(--font-scale))`;
      }
    }
  }
  const show = () => document.body.style.setProperty('--font-scale', currentScale());
  show();
  surroundings.subscribe(show);
};

// In a browser `fontScale` is always 1, and `Dimensions.set` refuses.
const reportFontScale = () => {
  const { get, addEventListener } = Dimensions;
  Dimensions.get = name => withScale(get(name), currentScale());
  Dimensions.addEventListener = (type, listener) => {
    const tell = () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const stops = [addEventListener(type, tell).remove, surroundings.subscribe(tell)];
    return { remove: () => stops.forEach(stop => stop()) };
  };
};

/** Makes the `largeText` setting do what a tablet's 200% does: text doubles, and nothing else. */
export const followTextSize = () => {
  scaleTextStyles();
  reportFontScale();
};
