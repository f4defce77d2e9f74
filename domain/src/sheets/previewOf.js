import { cellExcerpt, cellText } from './cellText.js';

const SAMPLE_ROWS = 3;

/** What someone needs of a table to choose its columns. */
export const previewOf = ({ headers, headerLine, columns, rows }) => ({
  hasHeader: Boolean(headerLine),
  headerLine,
  headers,
  columns,
  samples: rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => headers.map((_, index) => cellExcerpt(cells[index]))),
  withGaps: headers.filter((_, index) => rows.some(({ cells }) => !cellText(cells[index]))),
  rowCount: rows.length,
});
