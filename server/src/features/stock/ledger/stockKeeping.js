import { obstacleTo } from '@ambervial/domain/stock/keepingChange';
import { StockBatch } from '../../../db/models/index.js';
import { forgetCounts } from '../stocktakes/forgetCounts.js';
import { lockEverywhere } from './lockStock.js';
import { readHoldings } from './queries.js';

const productIdsOf = changes => changes.map(({ after }) => after.id);

/** A Map from product id to the Refusal, for those `{before, after}` changes that the stock does not allow yet. */
export const findStockObstacles = async (staff, changes) => {
  const holdings = await readHoldings(staff, productIdsOf(changes));
  const obstacles = changes.map(change => {
    const { id } = change.after;
    return [
      id,
      obstacleTo(
        change,
        holdings.filter(held => held.productId === id),
      ),
    ];
  });
  return new Map(obstacles.filter(([, obstacle]) => obstacle));
};

/** Gives the batches their product's new pack size. They keep their boxes and their value. */
export const followStockKeeping = async (staff, changes) => {
  const branches = await lockEverywhere(staff, productIdsOf(changes));
  const [obstacle] = (await findStockObstacles(staff, changes)).values();
  if (obstacle) {
    throw obstacle;
  }
  for (const productId of productIdsOf(changes)) {
    await forgetCounts(
      productId,
      branches.map(branch => branch.id),
    );
  }
  for (const packSize of new Set(changes.map(({ after }) => after.packSize))) {
    const productId = productIdsOf(changes.filter(({ after }) => after.packSize === packSize));
    await StockBatch.update({ packSize }, { where: { productId } });
  }
};
