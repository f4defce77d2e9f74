import bwipjs from 'bwip-js';

/** A linear barcode as a pdfmake node. To scan well, its thinnest bar must be a whole number of the printer's dots. */
export const drawBars = (symbology, text, { thinnest, height }) => {
  const [{ sbs: widths }] = bwipjs.raw(symbology, text, {});
  const startOf = index => widths.slice(0, index).reduce((sum, width) => sum + width, 0);
  // Bars and spaces take turns.
  const path = widths.map((width, index) =>
    index % 2 ? '' : `M${startOf(index)} 0h${width}v1h-${width}z`,
  );
  const length = startOf(widths.length);

  return {
    svg: `<svg viewBox="0 0 ${length} 1" preserveAspectRatio="none"><path d="${path.join('')}"/></svg>`,
    width: length * thinnest,
    height,
  };
};
