import { roleCan } from '@ambervial/domain/roles';
import { ErasedDebtor, Patient } from '../../../db/models/index.js';
import { readBalance, withBalances } from '../../balances/entries/readBalances.js';
import { searchPatients } from '../records/searchPatients.js';
import { presentDebtor } from './findDebtor.js';
import { findErasedByName, pageOpenAccounts } from './queries.js';
import { readerAt } from './readAccount.js';

const search = async (staff, q, page) => {
  const [erased, { items, nextCursor }] = await Promise.all([
    page.cursor ? [] : findErasedByName(staff, q),
    searchPatients(staff, { q, ...page }),
  ]);
  return { items: [...erased, ...items], nextCursor };
};

const readAccounts = async (reader, ids) => {
  const rows = await Promise.all(
    [Patient, ErasedDebtor].map(model => model.findAll({ where: { id: ids } })),
  );
  const debtors = rows.flat().sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
  const accounts = await withBalances(reader, debtors);
  return accounts.map((account, place) => ({ ...account, ...presentDebtor(debtors[place]) }));
};

/** Those with an open balance, or whoever `q` finds. For Finance, the first page brings its own branches' `totals`. */
export const listDebtors = async (staff, { q, branchId, ...page }) => {
  const reader = await readerAt(staff, branchId);
  const { items, nextCursor } = await (q ? search(staff, q, page) : pageOpenAccounts(reader, page));
  const givesTotals = !q && !page.cursor && roleCan(staff.role, 'read', 'finance');
  const [accounts, totals] = await Promise.all([
    readAccounts(
      reader,
      items.map(({ id }) => id),
    ),
    givesTotals ? readBalance(staff, { party: 'patient', branchId }) : undefined,
  ]);
  return { items: accounts, nextCursor, totals };
};
