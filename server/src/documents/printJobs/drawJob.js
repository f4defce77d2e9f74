import { PRINTERS, RECEIPT_PRINTERS } from '@ambervial/domain/printing/printers';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { MM } from '../units.js';
import { toEscPos } from './toEscPos.js';
import { toZpl } from './toZpl.js';

// Lighter than mid-grey, so that the thin strokes of small print stay whole.
const PALEST_INK = 150;

const pdfium = await PDFiumLibrary.init();

const dotsOf = async (page, dotsPerMm) => {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const [width, height] = [originalWidth, originalHeight].map(side =>
    Math.round((side / MM) * dotsPerMm),
  );
  const { data } = await page.render({ width, height, colorSpace: 'Gray', render: 'bitmap' });
  const isBlack = (x, y) => x < width && y < height && data[y * width + x] <= PALEST_INK;
  return { width, height, isBlack };
};

/** A PDF as a printer's job. That holds only dots, so no text can be taken for one of the printer's commands. */
export const drawJob = async (bytes, printer) => {
  const encode = printer in RECEIPT_PRINTERS ? toEscPos : toZpl;
  const pdf = await pdfium.loadDocument(bytes);
  try {
    const pages = [];
    for (const page of pdf.pages()) {
      pages.push(encode(await dotsOf(page, PRINTERS[printer].dotsPerMm)));
    }
    return Buffer.concat(pages).toString('base64');
  } finally {
    pdf.destroy();
  }
};
