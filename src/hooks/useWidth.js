import { useState } from 'react';

/** Gives `[width, onLayout]` for a view. The width is 0 until it is measured, and stays while its screen is hidden. */
export const useWidth = () => {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
};
