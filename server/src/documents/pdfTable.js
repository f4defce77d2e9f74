import { PDF_COLORS } from './pdfReply.js';

/** A pdfmake table with words in its first column and figures in the rest. With `hasTotal`, the last row is bold. */
export const pdfTable = (titles, rows, { hasTotal } = {}) => {
  const cells = (row, bold) =>
    row.map((text, column) => ({
      text,
      bold,
      ...(column > 0 && { style: 'amount', noWrap: true }),
    }));

  return {
    margin: [0, 14, 0, 6],
    layout: {
      hLineWidth: line => (line > 0 ? 0.5 : 0),
      vLineWidth: () => 0,
      hLineColor: () => PDF_COLORS.rule,
      paddingTop: () => 5,
      paddingBottom: () => 5,
      paddingLeft: column => (column > 0 ? 18 : 0),
      paddingRight: () => 0,
    },
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: titles.map((title, column) => (column > 0 ? 'auto' : '*')),
      body: [
        cells(titles, true),
        ...rows.map((row, index) => cells(row, hasTotal && index === rows.length - 1)),
      ],
    },
  };
};
