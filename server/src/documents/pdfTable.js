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
    layout: 'ruled',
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
