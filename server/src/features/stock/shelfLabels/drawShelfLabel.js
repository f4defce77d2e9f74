import { symbologyFor } from '@ambervial/domain/barcodes/symbologyFor';
import { drawBars } from '../../../documents/drawBars.js';
import { atMost, drawLines, linesOf } from '../../../documents/labels/labelLines.js';
import { LINE_HEIGHT, MARGIN } from '../../../documents/labels/labelRoll.js';
import { dotOf, MM } from '../../../documents/units.js';

// All in points.
const NAME = { fontSize: 11, bold: true };
const PRICE = { fontSize: 26, bold: true };
const SMALL = { fontSize: 7.5 };
const GAP = 4;
const BARS_HEIGHT = 6 * MM;
const THINNEST_BAR = 0.25 * MM;
// A scanner needs blank paper before the first bar.
const QUIET_ZONE = 4 * MM;

// Lines break only at spaces, and a combination's name may have none.
const breakable = name => name.replace(/(?<=\p{L}{5})\/(?=\p{L}{5})/gu, ' / ');

const drawPrice = (price, bottom, width) => {
  const [full] = linesOf(price, PRICE, Infinity);
  const fontSize = PRICE.fontSize * Math.min(1, width / full.width);
  const [line] = linesOf(price, { ...PRICE, fontSize }, Infinity);
  return drawLines([{ height: full.height, beside: line }], bottom - full.height, width);
};

/** A code that bars cannot hold, or that is too long for the label, shows only as text. */
const drawBarcode = (code, top, width, printer) => {
  const inWholeDots = length => Math.round(length / dotOf(printer)) * dotOf(printer);
  const symbology = code && symbologyFor(code);
  const bars =
    symbology &&
    drawBars(symbology, code, { thinnest: inWholeDots(THINNEST_BAR), height: BARS_HEIGHT });
  return bars && bars.width + 2 * QUIET_ZONE <= width + 2 * MARGIN
    ? [{ ...bars, absolutePosition: { x: inWholeDots(QUIET_ZONE), y: top } }]
    : [];
};

/** From the top: the name and pack, the price, then the bars over their code and the price's note. */
export const drawShelfLabel = (label, { width, height }, printer) => {
  const [note] = atMost(1, label.priceNote, SMALL, width * 0.65);
  const code = atMost(1, label.barcode, SMALL, width - (note?.width ?? 0) - QUIET_ZONE - GAP);
  const footTop = MARGIN + height - SMALL.fontSize * LINE_HEIGHT;
  const barsTop = footTop - BARS_HEIGHT - 1;

  return [
    ...drawLines(
      [...atMost(2, breakable(label.name), NAME, width), ...atMost(1, label.detail, SMALL, width)],
      MARGIN,
      width,
    ),
    ...drawPrice(label.price, barsTop, width),
    ...drawBarcode(label.barcode, barsTop, width, printer),
    ...drawLines(
      code.map(line => ({ ...line, indent: QUIET_ZONE - MARGIN })),
      footTop,
      width,
    ),
    ...(note ? drawLines([{ height: note.height, beside: note }], footTop, width) : []),
  ];
};
