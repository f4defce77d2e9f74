import { isRunOnOf } from '@ambervial/domain/barcodes/runOn';
import { branchIdsOf } from '@ambervial/domain/branchReach';
import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { onHandChangeOf } from '@ambervial/domain/stock/moveChanges';
import { difference, sumQuantities } from '@ambervial/domain/stock/quantity';
import { cast, col, fn, Op } from 'sequelize';
import { Branch, StockBatch, StockMove, Supplier, TransferLine } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { markRecalled } from '../../stock/ledger/recalledLots.js';
import { holdersOfLot } from './queries.js';

const distinct = (rows, field) => [...new Set(rows.map(row => row[field]))];

const figure = (name, { qty, looseQty }) => ({ [name]: qty, [`${name}Loose`]: looseQty });

const figuresByBranch = async ({ productId }, batches) => {
  const branchId = distinct(batches, 'branchId');
  const branches = await Branch.findAll({ where: { id: branchId }, order: ['name'] });
  const alike = ['branchId', 'reason', 'packSize', 'delta', 'looseDelta'];
  const moves = await StockMove.findAll({
    attributes: [...alike, [cast(fn('count', col('id')), 'int'), 'times']],
    where: { branchId, productId, batchId: distinct(batches, 'id') },
    group: alike,
    raw: true,
  });
  const totalOf = move => {
    const { qty, looseQty } = onHandChangeOf(move);
    return { qty: qty * move.times, looseQty: looseQty * move.times };
  };

  return branches.map(({ id, name }) => {
    const moved = (...reasons) =>
      sumQuantities(
        moves.filter(move => move.branchId === id && reasons.includes(move.reason)).map(totalOf),
      );
    return {
      id,
      name,
      ...figure('received', moved('receive', 'correction')),
      ...figure('sold', difference({}, moved('sale', 'return'))),
      ...figure('transferred', moved('transfer')),
      ...figure('adjusted', moved('adjust', 'expire', 'supplier_return')),
      ...figure('remaining', sumQuantities(batches.filter(batch => batch.branchId === id))),
    };
  });
};

const supplierNames = async batches => {
  const where = { id: distinct(batches, 'supplierId') };
  return distinct(await Supplier.findAll({ where, order: ['name'] }), 'name');
};

const unitsInTransit = async (batches, branchIds) =>
  sumQuantities(
    await TransferLine.findAll({
      where: { batchId: distinct(batches, 'id') },
      include: {
        association: 'transfer',
        where: { status: 'sent', [Op.or]: { fromBranchId: branchIds, toBranchId: branchIds } },
      },
    }),
  );

/** Lots that are not recalled, and may be this one booked with more of its barcode attached. */
const lookalikesOf = async (lot, batches) => {
  const alike = await markRecalled(
    batches.filter(batch => batch.batchNo && isRunOnOf(batch.batchNo, lot.batchNo)),
  );
  const onSale = alike.filter(batch => !batch.recalled);
  return distinct(onSale, 'batchNo');
};

/** Where a lot came from and where it went, at the branches that the caller reaches. `customers` counts those of all. */
export const traceLot = async (staff, lot) => {
  await findOwnProduct(staff, lot.productId);
  const branchIds = branchIdsOf(staff);
  const ofProduct = await StockBatch.findAll({
    where: { productId: lot.productId },
    order: ['batchNo'],
    raw: true,
  });
  const ofLot = ofProduct.filter(batch => isSameLot(batch, lot));
  const inReach = ofLot.filter(batch => branchIds.includes(batch.branchId));
  const [branches, holders] = await Promise.all([figuresByBranch(lot, inReach), holdersOfLot(lot)]);

  return {
    everStocked: ofLot.length > 0,
    suppliers: await supplierNames(inReach),
    branches,
    ...figure('inTransit', await unitsInTransit(ofLot, branchIds)),
    customers: holders.length,
    lookalikes: await lookalikesOf(lot, ofProduct),
  };
};
