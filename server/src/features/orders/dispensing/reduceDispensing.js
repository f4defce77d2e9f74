import { isSupplied } from '@ambervial/domain/orders/suppliedLines';
import { promiseSupplies } from '../../patients/prescriptions/promiseSupplies.js';
import { takeStep } from '../core/takeStep.js';

/** A dispensing that has lost stock makes no offer. It stays ready with the `lines` that are left, and the rest is owed. */
export const reduceDispensing = async (order, lines) => {
  const emptied = lines.filter(
    (line, place) => !isSupplied(line) && isSupplied(order.lines[place]),
  );
  await promiseSupplies(
    order.branch,
    emptied.flatMap(line => line.prescriptionItemId ?? []),
  );
  await takeStep(order, 'reduce', { outcome: lines.some(isSupplied) ? 'ready' : 'cancelled' });
};
