import pdfmake from 'pdfmake';
import { FileReply } from '../http/FileReply.js';
import { FONT_FILES, FONTS, HOUSE_FONT } from './typeset/fonts.js';
import { typeset } from './typeset/typeset.js';

export const PDF_COLORS = { text: '#2B2B2B', muted: '#636E72', brand: '#A84F00', rule: '#D9D9D9' };

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_FILES.includes(path));

const HOUSE_STYLE = {
  pageSize: 'A4',
  defaultStyle: {
    font: HOUSE_FONT,
    fontSize: 10,
    lineHeight: 1.2,
    lineHeightMode: 'css',
    color: PDF_COLORS.text,
  },
  styles: {
    title: { fontSize: 18, bold: true },
    heading: { fontSize: 12, bold: true, color: PDF_COLORS.brand, margin: [0, 12, 0, 4] },
    muted: { color: PDF_COLORS.muted },
    amount: { alignment: 'right' },
  },
};

/** Renders a pdfmake document in the house style. */
export const renderPdf = async document =>
  pdfmake.createPdf(await typeset({ ...HOUSE_STYLE, ...document })).getBuffer();

export const pdfReply = async (name, document) =>
  new FileReply({ name, content: await renderPdf(document) });
