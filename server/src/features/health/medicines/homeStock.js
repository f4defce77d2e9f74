import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { createOnce } from '../../../db/createOnce.js';
import { queryRow, sql } from '../../../db/query.js';
import { announceChange } from './announceChange.js';
import { findMedicine, lockMedicine } from './readMedicines.js';

/** Adds to or takes from what is at home, which stays between zero and the limit. Gives the change really made. */
export const changeHomeStock = async (medicineId, delta) => {
  const medicine = await queryRow(sql`
    UPDATE medicines m SET stock_count = least(greatest(was.stock_count + ${String(delta)}::numeric, 0), ${LIMITS.quantity})
    FROM (SELECT id, stock_count FROM medicines WHERE id = ${medicineId} FOR NO KEY UPDATE) was
    WHERE m.id = was.id
    RETURNING m.id, m.profile_id, (m.stock_count - was.stock_count)::float8 AS change`);
  if (medicine) {
    await announceChange(medicine);
  }
  return medicine?.change ?? 0;
};

export const addHomeStock = (person, medicineId, { id, units }) =>
  createOnce({
    id,
    sameAs: [person.id, medicineId, units],
    find: () => findMedicine(person, medicineId),
    create: async () => {
      await lockMedicine(person, medicineId);
      if ((await changeHomeStock(medicineId, units)) < units) {
        throw new Refusal('medicines.tooMuchStock', { limit: LIMITS.quantity }, { field: 'units' });
      }
      return findMedicine(person, medicineId);
    },
  });
