import { productSchema } from '@ambervial/domain/schemas/products';
import { removalOf } from '@ambervial/domain/stock/adjustments';
import { heldOf, unquarantinedOf } from '@ambervial/domain/stock/batchParts';
import { isNothing, leftAfter } from '@ambervial/domain/stock/quantity';
import { Product } from '../../../db/models/index.js';
import {
  announceStockKeeping,
  auditedChanges,
  changesRegister,
  changesStockKeeping,
  priceChangedAtAfter,
  publishNewlyControlled,
} from '../../catalogue/products/catalogueChanges.js';
import { auditAll } from '../../identity/audit/audit.js';
import { addStock, moveStock } from '../ledger/ledger.js';
import { lockEverywhere, lockStock } from '../ledger/lockStock.js';
import { setReorderLevels } from '../ledger/reorderLevels.js';

export const saveProducts = async (staff, { created, updated }) => {
  // Known products go first, since one whose code is corrected frees that code for a new one.
  const products = [
    ...updated.map(({ before, after }) => ({
      ...after,
      priceChangedAt: priceChangedAtAfter(before, after),
    })),
    ...created,
  ];
  await Product.bulkCreate(
    products.map(product => ({ ...product, tenantId: staff.tenantId })),
    {
      updateOnDuplicate: [
        ...Object.keys(productSchema.shape),
        'priceChangedAt',
        'archived',
        'withdrawn',
      ],
      returning: false,
    },
  );
  const changes = updated.flatMap(({ before, after }) =>
    auditedChanges(before, after).map(change => ({ ...change, id: after.id })),
  );
  await auditAll(staff, changes);
  await publishNewlyControlled(staff.tenantId, [...updated, ...created.map(after => ({ after }))]);
};

/** What each batch has on the open shelf, as a lot at its new cost. A batch's own cost never changes, so past valuations stand. */
const lotsAtNewCost = (stock, newCosts) =>
  newCosts
    .map(({ batch: { id, productId }, costPrice }) => {
      const batch = stock.get(productId).batches.find(locked => locked.id === id);
      const { batchNo, expiry, packSize } = batch;
      const quantity = leftAfter(unquarantinedOf(batch), heldOf(batch), packSize);
      return { ...quantity, batch, productId, batchNo, expiry, costPrice };
    })
    .filter(lot => lot.qty >= 0 && !isNothing(lot));

const saveStock = async ({ id, staff, branch }, { lots, newCosts, reorderLevels }) => {
  const cause = { reason: 'receive', refId: id };
  const changed = [...reorderLevels, ...newCosts.map(({ batch }) => batch)];
  // All at once, since two sets of locks taken in turn could cross with a cart's.
  const stock =
    changed.length > 0 &&
    (await lockStock(
      branch,
      [...lots, ...changed].map(line => line.productId),
    ));
  const rebooked = lotsAtNewCost(stock, newCosts);

  if (reorderLevels.length > 0) {
    await setReorderLevels(branch, reorderLevels);
  }
  if (lots.length + rebooked.length > 0) {
    await addStock(staff, branch, [...lots, ...rebooked], cause);
  }
  if (rebooked.length > 0) {
    await moveStock(
      staff,
      rebooked.map(lot => removalOf(lot.batch, lot)),
      cause,
    );
  }
};

const saveStockKeeping = async (staff, { rows, updated }) => {
  if (updated.some(changesStockKeeping) || updated.some(changesRegister)) {
    // Those whose stock is saved next are locked with them, for the same reason as there.
    await lockEverywhere(
      staff,
      rows.flatMap(row => row.productId ?? []),
    );
    await announceStockKeeping(staff, updated);
  }
};

/** Stock comes last, so that the tills wait for these batches as briefly as can be. */
export const savePlan = async (run, plan) => {
  await saveProducts(run.staff, plan);
  await saveStockKeeping(run.staff, plan);
  await saveStock(run, plan);
};
