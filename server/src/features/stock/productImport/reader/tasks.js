import { cellExcerpt, cellText } from '@ambervial/domain/imports/cellText';
import { findTable } from '@ambervial/domain/imports/findTable';
import { readEntries } from '@ambervial/domain/imports/readEntries';
import { familyOf } from '@ambervial/domain/imports/sameMedicine';
import { readSheet } from './readSheet.js';

const SAMPLE_ROWS = 3;
const ROWS_PER_PART = 500;

/**
 * Parts of a size that one short transaction saves. As JSON, so that the server unpacks one at a time.
 * Namesakes are told apart by comparing them, so a part grows, up to twice its size, to keep them together.
 */
const inParts = entries => {
  const families = new Map();
  for (const entry of entries) {
    const family = familyOf(entry.details ?? {}) ?? entry;
    families
      .set(family, families.get(family) ?? [])
      .get(family)
      .push(entry);
  }

  const parts = [];
  let rowCount = Infinity;
  for (const family of families.values()) {
    for (const [place, entry] of family.entries()) {
      if (rowCount >= ROWS_PER_PART * (place === 0 ? 1 : 2)) {
        parts.push([]);
        rowCount = 0;
      }
      parts.at(-1).push(entry);
      rowCount += entry.lines.length;
    }
  }
  return parts.map(part => JSON.stringify(part));
};

const readTable = async (file, choices) => {
  const { rows, skippedSheets } = await readSheet(file, choices);
  return { ...findTable(rows, choices), skippedSheets };
};

export const TASKS = {
  preview: async ({ choices, ...file }) => {
    const { headers, headerLine, columns, priceColumns, rows } = await readTable(file, choices);
    const samples = rows
      .slice(0, SAMPLE_ROWS)
      .map(({ cells }) => headers.map((_, index) => cellExcerpt(cells[index])));
    const withGaps = headers.filter((_, index) =>
      rows.some(({ cells }) => !cellText(cells[index])),
    );
    return {
      hasHeader: Boolean(headerLine),
      headerLine,
      headers,
      columns,
      priceColumns,
      samples,
      withGaps,
      rowCount: rows.length,
    };
  },
  entries: async ({ choices, currency, ...file }) => {
    const table = await readTable(file, choices);
    const { columns, headerLine, skippedSheets } = table;
    const entries = readEntries(table, { defaults: choices.defaults, currency });
    return { columns, headerLine, skippedSheets, parts: inParts(entries) };
  },
};
