import { findProductTable, PRODUCT_VOCABULARY } from '@ambervial/domain/imports/productColumns';
import { readEntries } from '@ambervial/domain/imports/readEntries';
import { familyOf } from '@ambervial/domain/imports/sameMedicine';
import { previewOf } from '@ambervial/domain/sheets/previewOf';
import { readSheet } from '../../../documents/sheets/readSheet.js';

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

const readTable = async ({ pricesIncludeTax, ...file }, choices) => {
  const { rows, skippedSheets } = await readSheet(file, PRODUCT_VOCABULARY, choices);
  return { ...findProductTable(rows, choices, pricesIncludeTax), skippedSheets };
};

export const TASKS = {
  preview: async ({ choices, ...file }) => {
    const table = await readTable(file, choices);
    return { ...previewOf(table), priceColumns: table.priceColumns };
  },
  entries: async ({ choices, currency, ...file }) => {
    const table = await readTable(file, choices);
    const { columns, headerLine, skippedSheets } = table;
    const entries = readEntries(table, { defaults: choices.defaults, currency });
    return { columns, headerLine, skippedSheets, parts: inParts(entries) };
  },
};
