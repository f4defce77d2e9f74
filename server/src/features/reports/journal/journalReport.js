import { asLines, debitsFirst } from '@ambervial/domain/books/journal';
import { branchOf } from '@ambervial/domain/branchReach';
import { plainDate } from '@ambervial/domain/schemas/fields';
import { addDays, daysBetween } from '@ambervial/domain/time';
import { readCursor } from '../../../db/cursors.js';
import { periodScope } from '../../finance/periods/periodScope.js';
import { reportColumns } from '../tables/reportColumns.js';
import { readAccountCodes } from './accountCodes.js';
import { pageOfEntries, sumAccounts } from './queries.js';

const FIRST_DAYS = 7;
const WIDENING = 6;

/** Finding a page works out every entry of its period, so it is sought in a few days first, and then in ever more. */
const readEntries = async (scope, page) => {
  const reached = page.cursor && plainDate.safeParse(readCursor(page.cursor, 3)[0]).data;
  const from = reached > scope.from ? reached : scope.from;

  for (let days = FIRST_DAYS; days < daysBetween(from, scope.to); days *= WIDENING) {
    const nearby = await pageOfEntries({ ...scope, from, to: addDays(from, days) }, page);
    if (nearby.nextCursor) {
      return nearby;
    }
  }
  return pageOfEntries({ ...scope, from }, page);
};

export const journalReport = async (staff, query, t) => {
  const scope = periodScope(staff, query);
  const codes = await readAccountCodes(staff);
  // In place, which keeps an export's garbage out of the old heap.
  const linesOf = rows =>
    asLines(rows, scope.currency).map(line =>
      Object.assign(line, { code: codes[line.account] ?? null }),
    );
  const itemsOf = ({ lines, ...entry }) => {
    const branchName = branchOf(staff, entry.branchId).name;
    return debitsFirst(linesOf(lines)).map((line, position) =>
      Object.assign(line, entry, { branchName, position }),
    );
  };
  const { words, figures } = reportColumns(t);
  const [kinds, accounts] = ['books.kind', 'books.account'].map(key =>
    t(key, { returnObjects: true }),
  );

  return {
    fileName: t('reports.file.journal', { from: scope.from, to: scope.to }),
    readTotals: async () => ({ accounts: linesOf(await sumAccounts(scope)) }),
    readPage: async page => {
      const { items, nextCursor } = await readEntries(scope, page);
      return { items: items.flatMap(itemsOf), nextCursor };
    },
    columns: [
      words('date'),
      words('entryId'),
      words('branchName'),
      words('kind', line => kinds[line.kind]),
      words('reference'),
      words('code'),
      words('account', line => accounts[line.account]),
      ...figures('debit', 'credit'),
    ],
  };
};
