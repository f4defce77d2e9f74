import { found } from '@ambervial/domain/errors';
import { col, fn, Op, where } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Supplier } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { withBalances } from '../../balances/entries/readBalances.js';

const MOST_NAMESAKES = 10;

// PostgreSQL's name_key leaves out case, accents, spaces and punctuation.
const keyOf = name => fn('name_key', name);

const nameContains = text =>
  where(fn('strpos', keyOf(col('name')), fn('nullif', keyOf(text), '')), Op.gt, 0);

export const findSupplier = async (staff, id) => found(await Supplier.ofTenant(staff).findByPk(id));

export const readSupplier = async (staff, id) => {
  const [supplier] = await withBalances(staff, [await findSupplier(staff, id)]);
  return supplier;
};

export const listSuppliers = async (staff, { q, archived, ...page }) => {
  const { items, nextCursor } = await findPage(
    Supplier.ofTenant(staff),
    { where: { archived, ...(q && { [Op.and]: nameContains(q) }) }, order: ['name', 'id'] },
    page,
  );
  return { items: await withBalances(staff, items), nextCursor };
};

export const listSuppliersNamed = async (staff, { name }) => {
  const namesakes = await Supplier.ofTenant(staff).findAll({
    where: { [Op.and]: where(keyOf(col('name')), keyOf(name)) },
    order: ['name', 'id'],
    limit: MOST_NAMESAKES,
  });
  return wholeList(await withBalances(staff, namesakes));
};
