import { useWindowDimensions } from 'react-native';

/**
 * `isWide` has room for two panes, `isPhone` for one narrow column, and `isShort` for no pane under another.
 * Large text counts as less room, and `scaled` widens with it a measure that is meant to hold words.
 */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const scaled = points => points * Math.max(fontScale, 1);
  const room = width / scaled(1);
  return {
    isWide: room >= 1000,
    isPhone: room < 600,
    isUpright: height > width,
    isShort: height < scaled(600),
    gutter: room < 600 ? 3 : 6,
    scaled,
  };
};
