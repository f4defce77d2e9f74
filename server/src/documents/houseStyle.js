export const PDF_COLORS = { text: '#2B2B2B', muted: '#636E72', brand: '#A84F00', rule: '#D9D9D9' };

/** Stand-ins for a footer's page numbers. No stored text can pass for one, since PostgreSQL refuses their NUL. */
export const PAGE_NUMBERS = { page: '\0page\0', pages: '\0pages\0' };

export const TEXT_STYLES = {
  title: { fontSize: 18, bold: true },
  heading: { fontSize: 12, bold: true, color: PDF_COLORS.brand, margin: [0, 12, 0, 4] },
  muted: { color: PDF_COLORS.muted },
  amount: { alignment: 'right' },
};

const grid = padding => ({
  hLineColor: PDF_COLORS.rule,
  vLineColor: PDF_COLORS.rule,
  paddingTop: () => padding,
  paddingBottom: () => padding,
});

const ruled = ({ padding, before, after = 0, firstRule = 1 }) => ({
  ...grid(padding),
  hLineWidth: line => (line >= firstRule ? 0.5 : 0),
  vLineWidth: () => 0,
  paddingLeft: column => (column > 0 ? before : 0),
  paddingRight: () => after,
});

/** A table names its `layout`, since functions cannot be sent to the thread that draws it. */
export const TABLE_LAYOUTS = {
  ruled: ruled({ padding: 5, before: 18 }),
  ruledTightly: ruled({ padding: 3, before: 8, after: 4 }),
  ruledUnderTitle: ruled({ padding: 4, before: 16, firstRule: 2 }),
  roomyGrid: grid(7),
  grid: grid(4),
  tightGrid: grid(2),
};
