import { kindOfEntry } from '@ambervial/domain/balances/statement';
import { branchOf } from '@ambervial/domain/branchReach';
import { csvReply } from '../../../documents/csvReply.js';
import { openStatement } from './readStatement.js';
import { statementPdf } from './statementPdf.js';

const asJson = async ({ readPage, readTotals }, { query }) => ({
  ...(await readPage(query, { descending: true })),
  totals: query.cursor ? undefined : await readTotals(),
});

const asCsv = ({ readPage }, { staff, t, language }) => {
  const column = (name, value = line => line[name]) => ({
    title: t(`balances.column.${name}`),
    value,
  });
  return csvReply({
    name: t('balances.fileName', { type: 'csv' }),
    language,
    readPage,
    columns: [
      column('date'),
      column('branch', line => branchOf(staff, line.branchId).name),
      column('entry', line => kindOfEntry(line, t)),
      column('reference'),
      column('method', line => line.method && t(`terms.method.${line.method}`)),
      column('note'),
      { ...column('amount'), isNumber: true },
      { ...column('balance'), isNumber: true },
    ],
  });
};

const FORMATS = { json: asJson, csv: asCsv, pdf: statementPdf };

/** Answers a call for the statement of a party `{id, name}`: the latest line first, or in a file the oldest. */
export const serveStatement = (call, party) =>
  FORMATS[call.query.format](openStatement(call.staff, party.id, call.query), call, party);
