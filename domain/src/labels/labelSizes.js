/** In millimetres. */
export const LABEL_SIZES = {
  '70x36': { width: 70, height: 36 },
  '80x40': { width: 80, height: 40 },
  '89x36': { width: 89, height: 36 },
};
