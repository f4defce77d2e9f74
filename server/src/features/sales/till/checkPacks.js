import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { knownLotIn } from '@ambervial/domain/barcodes/knownLotIn';
import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { found, Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { isRecalled, todayAt } from '../../stock/ledger/sellable.js';

const PACK_TYPES = { productId: 'uuid', batchNo: 'text', expiry: 'date' };

const REFUSALS = {
  recalled: 'sales.packRecalled',
  expired: 'sales.packExpired',
  quarantined: 'sales.packQuarantined',
};

/** Refuses scanned packs that may not be sold. One whose code has no date takes its lot's from our stock. */
export const checkPacks = async (branch, packs) => {
  const checked = await queryRows(sql`
    SELECT p.id, p.name, p.strength, b.batch_no, ${isRecalled} AS recalled,
      coalesce(b.expiry, (
        SELECT max(expiry) FROM stock_batches WHERE product_id = p.id AND upper(batch_no) = upper(b.batch_no)
      )) < ${todayAt(branch)} AS expired,
      (SELECT bool_and(qty = quarantined_qty) FROM stock_batches
       WHERE branch_id = ${branch.id} AND product_id = p.id AND upper(batch_no) = upper(b.batch_no) AND has_units) AS quarantined
    FROM ${rowsAsTable('b', packs, PACK_TYPES)}
    LEFT JOIN products p ON p.id = b.product_id AND p.tenant_id = ${branch.tenantId}`);

  for (const pack of checked) {
    const details = { productId: found(pack.id) };
    const fault = Object.keys(REFUSALS).find(name => pack[name]);
    if (fault) {
      throw new Refusal(
        REFUSALS[fault],
        { batchNo: pack.batchNo, name: productLabel(pack) },
        { details },
      );
    }
  }
};

/**
 * Takes the barcode, so that the till can ask this while it is still looking the product up.
 * Gives the pack, with its lot read anew from the whole `code`, against those that the pharmacy knows.
 */
export const checkScan = async (branch, { barcode, batchNo, expiry, code }) => {
  const product = found(
    await queryRow(sql`
      SELECT id, ARRAY(
        SELECT batch_no FROM stock_batches WHERE product_id = p.id
        UNION SELECT batch_no FROM recalls WHERE product_id = p.id AND lifted_at IS NULL) AS lots
      FROM products p WHERE tenant_id = ${branch.tenantId} AND gtin = ${toGtin(barcode)}`),
  );
  const printed = (code && readBarcode(code, todayAt(branch))) || { batchNo };
  const pack = { batchNo: (code && knownLotIn(code, product.lots)) || printed.batchNo, expiry };
  await checkPacks(branch, [{ productId: product.id, ...pack }]);
  return pack;
};
