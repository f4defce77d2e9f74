import pdfmake from 'pdfmake';
import { PAGE_NUMBERS, PDF_COLORS, TABLE_LAYOUTS, TEXT_STYLES } from './houseStyle.js';
import { FONT_FILES, FONTS, HOUSE_FONT } from './typeset/fonts.js';
import { typeset } from './typeset/typeset.js';

pdfmake.setFonts(FONTS);
pdfmake.setTableLayouts(TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_FILES.includes(path));

const DEFAULTS = {
  pageSize: 'A4',
  defaultStyle: {
    font: HOUSE_FONT,
    fontSize: 10,
    lineHeight: 1.2,
    lineHeightMode: 'css',
    color: PDF_COLORS.text,
  },
  styles: TEXT_STYLES,
};

const numbered = footer => (page, pages) =>
  JSON.parse(JSON.stringify(footer), (key, value) =>
    typeof value === 'string'
      ? value.replaceAll(PAGE_NUMBERS.page, page).replaceAll(PAGE_NUMBERS.pages, pages)
      : value,
  );

/** Renders a pdfmake document in the house style. It loads fonts and is slow, so only a drawing thread calls it. */
export const renderPdf = async ({ footer, ...document }) =>
  pdfmake
    .createPdf(await typeset({ ...DEFAULTS, ...document, footer: footer && numbered(footer) }))
    .getBuffer();
