import { useWindowDimensions } from 'react-native';

/** `isWide` has room for two panes and `isPhone` for one narrow column. Large text counts as less room. */
export const useLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.max(fontScale, 1);
  return { isWide: room >= 1000, isPhone: room < 600, gutter: room < 600 ? 3 : 6 };
};
