import { PRINTERS, RECEIPT_PRINTERS } from '@ambervial/domain/printing/printers';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { renderPdf } from '../pdfReply.js';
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

/** Runs in a worker thread. A job holds only dots, so no text can be taken for one of the printer's commands. */
export default async ({ document, printer }) => {
  const encode = printer in RECEIPT_PRINTERS ? toEscPos : toZpl;
  const pdf = await pdfium.loadDocument(await renderPdf(document));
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
