import { found } from '@ambervial/domain/errors';
import { asCorrected } from '@ambervial/domain/register/corrections';
import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { RegisterEntry } from '../../../db/models/index.js';
import { withDocuments } from '../../stock/batches/moveDocuments.js';

const withNumbers = row => ({ ...row, units: Number(row.units), balance: Number(row.balance) });

/** Gives one register's rows their `document`, the numbers of their corrections, and what those make of them. */
const present = async (register, rows) => {
  const corrections = await RegisterEntry.findAll({
    where: { ...register, correctsNumber: rows.map(row => row.number) },
    order: ['number'],
    raw: true,
  });
  return (await withDocuments(rows.map(withNumbers))).map(entry => {
    const own = corrections.filter(row => row.correctsNumber === entry.number).map(withNumbers);
    return {
      ...entry,
      correctedBy: own.map(row => row.number),
      asCorrected: asCorrected(entry, own),
    };
  });
};

export const listEntries = async (branch, { productId, latestFirst, ...query }) => {
  const register = { branchId: branch.id, productId };
  const { items, nextCursor } = await findPage(
    RegisterEntry,
    {
      where: { ...register, ...inPeriod('at', query, branch.timeZone) },
      order: ['number'],
      descending: latestFirst,
      raw: true,
    },
    query,
  );
  return { items: await present(register, items), nextCursor };
};

export const findEntry = async (staff, id) => {
  const row = found(await RegisterEntry.ofBranches(staff).findByPk(id, { raw: true }));
  const [entry] = await present({ branchId: row.branchId, productId: row.productId }, [row]);
  return entry;
};
