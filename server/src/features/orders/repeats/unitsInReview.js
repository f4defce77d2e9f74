import { unitsOf } from '@ambervial/domain/stock/quantity';
import { OrderLine } from '../../../db/models/index.js';

/** A Map from item id to the units that sent orders ask for, and that no pharmacist has decided on yet. */
export const unitsInReview = async itemIds => {
  const lines = await OrderLine.findAll({
    attributes: ['prescriptionItemId', 'qty', 'looseQty', 'packSize'],
    where: { prescriptionItemId: itemIds, reviewStatus: 'pending' },
    include: { association: 'order', attributes: [], where: { status: 'in_review' } },
    raw: true,
  });
  return lines.reduce(
    (sums, { prescriptionItemId: id, ...line }) =>
      sums.set(id, (sums.get(id) ?? 0) + unitsOf(line, line.packSize)),
    new Map(),
  );
};
