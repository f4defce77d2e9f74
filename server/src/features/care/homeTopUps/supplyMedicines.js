import { matchSupply } from '@ambervial/domain/refills/supplies';
import { HomeTopUp } from '../../../db/models/index.js';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { changeHomeStock } from '../../health/medicines/homeStock.js';
import { currentMedicines } from '../../health/medicines/readMedicines.js';

// A product that was given no pack size has one of 1, so that says nothing of what a box holds.
const recordOnce = (order, lines) =>
  queryRows(sql`
    INSERT INTO supplies (profile_id, order_id, ordered_product_id, product_id, units, has_pack_size)
    SELECT ${order.profileId}, ${order.id}, line.ordered_product_id, p.id, line.qty * p.pack_size, p.pack_size > 1
    FROM ${rowsAsTable('line', lines, { productId: 'uuid', orderedProductId: 'uuid', qty: 'numeric' })}
    JOIN products p ON p.id = line.product_id
    ON CONFLICT DO NOTHING
    RETURNING *`);

/** Records what a completed order brought home, in its transaction, and raises the stocks that are beyond doubt. */
export const supplyMedicines = async (order, lines) => {
  if (!order.profileId) {
    return;
  }
  const medicines = await currentMedicines(order.profileId);
  const matches = (await recordOnce(order, lines))
    .map(supply => ({ supply, ...matchSupply(supply, medicines) }))
    .filter(match => match.medicine)
    // Medicines are always locked in the order of their ids.
    .sort((one, other) => one.medicine.id.localeCompare(other.medicine.id));

  for (const { supply, medicine, isCertain } of matches) {
    const addedUnits = isCertain ? await changeHomeStock(medicine.id, supply.units) : null;
    await HomeTopUp.update({ medicineId: medicine.id, addedUnits }, { where: { id: supply.id } });
  }
};
