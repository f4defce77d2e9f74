import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

// The cutter sits this far past the head.
const LINES_TO_CUTTER = 4;

/** A page of dots as a raster picture, and a cut. */
export const toEscPos = ({ width, height: pageHeight, isBlack }) => {
  // The encoder takes RGBA, in multiples of 8 dots.
  const height = Math.ceil(pageHeight / 8) * 8;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let dot = 0; dot < width * height; dot++) {
    if (isBlack(dot % width, Math.floor(dot / width))) {
      data.fill(0, dot * 4, dot * 4 + 3);
    }
  }
  return new ReceiptPrinterEncoder({
    columns: 48,
    imageMode: 'raster',
    feedBeforeCut: LINES_TO_CUTTER,
  })
    .initialize()
    .image({ data, width, height }, width, height, 'threshold')
    .cut('partial')
    .encode();
};
