import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { queryRows, sql } from '../../../server/src/db/query.js';
import { recordTopUps } from '../../../server/src/features/care/homeTopUps/recordTopUps.js';
import { changeHomeStock } from '../../../server/src/features/health/medicines/homeStock.js';

export default async ({ orders, patient }) => {
  const collected = orders.filter(
    ({ status, profileId }) => status === 'completed' && profileId === patient.id,
  );

  for (const order of collected) {
    await recordTopUps(order, suppliedLines(order));
    const supplies = await queryRows(
      sql`UPDATE supplies SET at = ${order.statusAt} WHERE order_id = ${order.id} RETURNING *`,
    );

    // The demo's medicines start with today's stock, which already counts these.
    for (const { medicineId, addedUnits } of supplies.filter(supply => supply.addedUnits)) {
      await changeHomeStock(medicineId, -addedUnits);
    }
  }
};
