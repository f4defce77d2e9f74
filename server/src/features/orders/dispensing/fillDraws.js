import { Refusal } from '@ambervial/domain/errors';
import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { dispensedLine } from '@ambervial/domain/prescriptions/dispensedLine';
import { checkScannedLots, lotsToDispense } from '@ambervial/domain/prescriptions/lotsToDispense';
import { Product } from '../../../db/models/index.js';
import { checkPacks } from '../../sales/packChecks/checkPacks.js';
import { lockStock } from '../../stock/ledger/lockStock.js';

const productIdsOf = draw => [...new Set([draw.item.productId, draw.productId])];

/** An order, like its sale, has one line for each product. */
const checkDistinct = draws => {
  const ids = draws.flatMap(productIdsOf);
  const twice = draws.find(draw =>
    productIdsOf(draw).some(id => ids.indexOf(id) !== ids.lastIndexOf(id)),
  );
  if (twice) {
    throw new Refusal('prescriptions.refusal.sameProduct', { name: twice.item.name });
  }
};

const lockShelves = async (branch, draws) => {
  const id = draws.flatMap(productIdsOf);
  const stock = await lockStock(branch, id, { onHand: true });
  // Comparing a substitute takes more of the products than a sale reads.
  if (id.length > draws.length) {
    for (const product of await Product.ofTenant(branch).findAll({ where: { id }, raw: true })) {
      stock.get(product.id).product = product;
    }
  }
  return stock;
};

const checkScans = async (branch, draws, scanned) => {
  if (scanned.some(pack => !draws.some(draw => draw.productId === pack.productId))) {
    throw new Refusal('prescriptions.refusal.packNotPrescribed');
  }
  if (scanned.length > 0) {
    await checkPacks(branch, scanned);
  }
};

/** Locks the stock, and gives each draw's order line with its `unitsNow`, which may be 0, and its `picks`. */
export const fillDraws = async ({ branch, currency }, draws, scanned) => {
  checkDistinct(draws);
  const stock = await lockShelves(branch, draws);
  await checkScans(branch, draws, scanned);

  return draws.map(draw => {
    const line = dispensedLine(draw, stock, currency);
    const shelf = stock.get(draw.productId);
    checkScannedLots(shelf, supplyOf(line), scanned);
    return { ...line, picks: lotsToDispense(shelf, supplyOf(line), scanned) };
  });
};
