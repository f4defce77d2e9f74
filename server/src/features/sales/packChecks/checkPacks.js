import { knownLotIn } from '@ambervial/domain/barcodes/knownLotIn';
import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { found, Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { refusalOfPack } from '@ambervial/domain/sales/refusalOfPack';
import { Product, Recall, StockBatch } from '../../../db/models/index.js';
import { withBarcode } from '../../catalogue/products/withBarcode.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** The products' batches at every branch, and their recalls that are in force. */
const readKnownLots = async (branch, productIds) => ({
  batches: await StockBatch.ofTenant(branch).findAll({
    attributes: [
      'productId',
      'branchId',
      'batchNo',
      'expiry',
      'qty',
      'looseQty',
      'quarantinedQty',
      'quarantinedLooseQty',
    ],
    where: { productId: productIds },
    raw: true,
  }),
  recalls: await Recall.ofTenant(branch).findAll({
    attributes: ['productId', 'batchNo'],
    where: { productId: productIds, liftedAt: null },
    raw: true,
  }),
});

const checkPack = (branch, product, pack, knownLots) => {
  const code = refusalOfPack(pack, { ...knownLots, branchId: branch.id, today: todayAt(branch) });
  if (code) {
    throw new Refusal(
      code,
      { batchNo: pack.batchNo ?? null, name: productLabel(product) },
      { details: { productId: product.id } },
    );
  }
};

/** Refuses scanned packs that may not be sold. */
export const checkPacks = async (branch, packs) => {
  const productIds = packs.map(pack => pack.productId);
  const products = await Product.ofTenant(branch).findAll({ where: { id: productIds } });
  const knownLots = await readKnownLots(branch, productIds);

  for (const pack of packs) {
    checkPack(branch, found(products.find(({ id }) => id === pack.productId)), pack, knownLots);
  }
};

/**
 * Takes the barcode, so that the till can ask this while it is still looking the product up.
 * Gives the pack, with its lot read anew from the whole `code`, against those that the pharmacy knows.
 */
export const checkScan = async (branch, { barcode, batchNo, expiry, code }) => {
  const product = found(await Product.ofTenant(branch).findOne({ where: withBarcode(barcode) }));
  const knownLots = await readKnownLots(branch, [product.id]);
  const lotNumbers = [...knownLots.batches, ...knownLots.recalls].flatMap(lot => lot.batchNo ?? []);

  const printed = (code && readBarcode(code, todayAt(branch))) || { batchNo };
  const known = code && knownLotIn(code, [...new Set(lotNumbers)]);
  const pack = { productId: product.id, batchNo: known || printed.batchNo, expiry };
  checkPack(branch, product, pack, knownLots);
  return pack;
};
