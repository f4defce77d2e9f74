import { asLines, debitsFirst } from '@ambervial/domain/books/journal';
import { branchOf } from '@ambervial/domain/branchReach';
import { plainDate } from '@ambervial/domain/schemas/fields';
import { addDays } from '@ambervial/domain/time';
import { readCursor } from '../../../db/cursors.js';
import { periodScope } from '../../finance/periods/periodScope.js';
import { reportColumns } from '../tables/reportColumns.js';
import { readAccountCodes } from './accountCodes.js';
import { pageOfEntries, sumAccounts } from './queries.js';

/** A branch that trades makes an entry each day, so a page is first sought in that many days rather than in the whole period. */
const readEntries = async (scope, page) => {
  const reached = page.cursor && plainDate.safeParse(readCursor(page.cursor, 3)[0]).data;
  const from = reached > scope.from ? reached : scope.from;
  const to = addDays(from, Math.ceil(page.limit / scope.branches.length));

  const nearby = to < scope.to && (await pageOfEntries({ ...scope, from, to }, page));
  return nearby.nextCursor ? nearby : pageOfEntries({ ...scope, from }, page);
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
