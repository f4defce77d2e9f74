import { fileURLToPath } from 'node:url';
import pdfmake from 'pdfmake';
import { FileReply } from '../http/FileReply.js';

const FONTS = fileURLToPath(new URL('../../../assets/fonts/', import.meta.url));

export const PDF_COLORS = { text: '#2B2B2B', muted: '#636E72', brand: '#A84F00', rule: '#D9D9D9' };

pdfmake.setFonts({ Lato: { normal: `${FONTS}Lato-Regular.ttf`, bold: `${FONTS}Lato-Bold.ttf` } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => path.startsWith(FONTS));

const HOUSE_STYLE = {
  pageSize: 'A4',
  defaultStyle: { font: 'Lato', fontSize: 10, color: PDF_COLORS.text },
  styles: {
    title: { fontSize: 18, bold: true },
    heading: { fontSize: 12, bold: true, color: PDF_COLORS.brand, margin: [0, 12, 0, 4] },
    muted: { color: PDF_COLORS.muted },
    amount: { alignment: 'right' },
  },
};

/** Renders a pdfmake document in the house style. */
export const pdfReply = async (name, document) =>
  new FileReply({
    name,
    content: await pdfmake.createPdf({ ...HOUSE_STYLE, ...document }).getBuffer(),
  });
