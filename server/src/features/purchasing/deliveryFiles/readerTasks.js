import { INVOICE_VOCABULARY } from '@ambervial/domain/procurement/invoiceColumns';
import { readInvoiceRows } from '@ambervial/domain/procurement/readInvoiceRows';
import { findTable } from '@ambervial/domain/sheets/findTable';
import { previewOf } from '@ambervial/domain/sheets/previewOf';
import { readSheet } from '../../../documents/sheets/readSheet.js';

const readTable = async ({ choices, ...file }) => {
  const { rows, skippedSheets } = await readSheet(file, INVOICE_VOCABULARY, choices);
  return { ...findTable(rows, INVOICE_VOCABULARY, choices), skippedSheets };
};

export const TASKS = {
  preview: async input => previewOf(await readTable(input)),
  rows: async ({ currency, ...input }) => {
    const table = await readTable(input);
    return { ...readInvoiceRows(table, currency), skippedSheets: table.skippedSheets };
  },
};
