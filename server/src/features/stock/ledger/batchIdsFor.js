import { randomUUID } from 'node:crypto';
import { found } from '@ambervial/domain/errors';
import { lotOf } from '@ambervial/domain/stock/lotOf';
import Big from 'big.js';
import { Op } from 'sequelize';
import { Product, StockBatch } from '../../../db/models/index.js';

// All that a batch passes on when its goods reach another branch.
const PASSED_ON =
  'originId productId batchNo expiry packSize costPrice costCorrected supplierId fromDelivery receivedAt'.split(
    ' ',
  );

const firstBooking = (product, line, at) => {
  const id = line.newBatchId ?? randomUUID();
  return {
    ...lotOf(product, line),
    id,
    originId: id,
    productId: product.id,
    packSize: product.packSize,
    costPrice: line.costPrice,
    supplierId: line.supplierId,
    fromDelivery: line.fromDelivery,
    receivedAt: line.receivedAt ?? at,
  };
};

const byId = rows => new Map(rows.map(row => [row.id, row]));

const likenessOf = ({ productId, batchNo, expiry, costPrice }) =>
  JSON.stringify([productId, batchNo, expiry, Big(costPrice)]);

// What a delivery or another branch sent stays apart from goods that look the same, so that it can be corrected alone.
const keysOf = batch =>
  batch.fromDelivery || batch.originId !== batch.id
    ? [batch.originId]
    : [batch.originId, likenessOf(batch)];

/** The id of the batch that each line joins at a branch, which starts empty if it is new. The products are locked. */
export const batchIdsFor = async (branch, lines, at) => {
  const productId = [...new Set(lines.map(line => line.productId))];
  const products = byId(
    await Product.ofTenant(branch).findAll({
      attributes: ['id', 'name', 'strength', 'packSize', 'tracking'],
      where: { id: productId },
      raw: true,
    }),
  );
  const named = lines.flatMap(line => line.batchId ?? []);
  const known = byId(
    await StockBatch.findAll({
      attributes: ['id', 'branchId', ...PASSED_ON],
      where: { [Op.or]: [{ branchId: branch.id, productId }, { id: named }] },
      raw: true,
    }),
  );

  const ids = new Map();
  const remember = batch => keysOf(batch).forEach(key => ids.set(key, batch.id));
  [...known.values()].filter(batch => batch.branchId === branch.id).forEach(remember);

  const created = [];
  const batchIds = lines.map(line => {
    const product = found(products.get(line.productId));
    const batch = line.batchId
      ? { ...found(known.get(line.batchId)), id: randomUUID() }
      : firstBooking(product, line, at);
    const key = keysOf(batch).at(-1);
    if (!ids.has(key)) {
      remember(batch);
      created.push({ ...batch, tenantId: branch.tenantId, branchId: branch.id });
    }
    return ids.get(key);
  });
  await StockBatch.bulkCreate(created, { returning: false });
  return batchIds;
};
