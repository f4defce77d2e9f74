export const PAGE_MARGIN = 40;

export const heading = text => ({ text, style: 'heading' });

export const note = text => ({ text, style: 'muted', fontSize: 7.5, marginTop: 3 });

/** Rows parted by thin rules, under a `header` of column names if there is one. */
export const ruledTable = ({ widths, header, rows }) => ({
  fontSize: 9,
  table: {
    widths,
    dontBreakRows: true,
    headerRows: header ? 1 : 0,
    body: [
      ...(header ? [header.map(text => ({ text, style: 'muted', fontSize: 8 }))] : []),
      ...rows,
    ],
  },
  layout: 'ruledTightly',
});
