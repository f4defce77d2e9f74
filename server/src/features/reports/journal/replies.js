import { ACCOUNTS, ENTRY_KINDS, PROFIT_ACCOUNTS } from '@ambervial/domain/books/accounts';
import { z } from 'zod';
import { decimal, id, plainDate } from '../../../http/replies.js';
import { reportOf } from '../tables/replies.js';

const line = {
  account: z.enum(ACCOUNTS),
  code: z.string().nullable(),
  debit: decimal,
  credit: decimal,
};

export const journalPage = reportOf(
  {
    entryId: id,
    position: z.int(),
    date: plainDate,
    branchId: id,
    branchName: z.string(),
    kind: z.enum(ENTRY_KINDS),
    reference: z.string().nullable(),
    ...line,
  },
  z.object({ accounts: z.array(z.object(line)) }),
);

export const profitPage = reportOf(
  { account: z.enum(PROFIT_ACCOUNTS), amount: decimal },
  z.object({
    revenue: decimal,
    cost: decimal,
    margin: decimal,
    stockWrittenOff: decimal,
    debtsWrittenOff: decimal,
    expenses: decimal,
    rounding: decimal,
    cashDifferences: decimal,
    profit: decimal,
    stockBought: decimal.describe('Expenses of the category `stock`, which the profit leaves out'),
  }),
);
