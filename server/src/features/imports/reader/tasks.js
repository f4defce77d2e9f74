import { cellExcerpt, cellText } from '@ambervial/domain/imports/cellText';
import { findTable } from '@ambervial/domain/imports/findTable';
import { readEntries } from '@ambervial/domain/imports/readEntries';
import { readSheet } from './readSheet.js';

const SAMPLE_ROWS = 3;
const ROWS_PER_PART = 500;

/** Parts of a size that one short transaction saves. As JSON, so that the server unpacks one at a time. */
const inParts = entries => {
  const parts = [];
  let rowCount = 0;
  for (const entry of entries) {
    (parts[Math.floor(rowCount / ROWS_PER_PART)] ??= []).push(entry);
    rowCount += entry.lines.length;
  }
  return parts.map(part => JSON.stringify(part));
};

export const TASKS = {
  preview: async file => {
    const { headers, columns, rows } = findTable(await readSheet(file));
    const samples = rows
      .slice(0, SAMPLE_ROWS)
      .map(({ cells }) => headers.map((_, index) => cellExcerpt(cells[index])));
    const withGaps = headers.filter((_, index) =>
      rows.some(({ cells }) => !cellText(cells[index])),
    );
    return { headers, columns, samples, withGaps, rowCount: rows.length };
  },
  entries: async ({ choices: { columns, defaults }, currency, ...file }) => {
    const table = findTable(await readSheet(file, columns), columns);
    return { columns: table.columns, parts: inParts(readEntries(table, { defaults, currency })) };
  },
};
