import { labelledLines } from '@ambervial/domain/labels/labelledLines';
import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { findPage } from '../../../db/findPage.js';
import { Sale } from '../../../db/models/index.js';
import { openPatient } from './openPatient.js';

const toVisit = sale => {
  const { branch, items, refunds, order, ...visit } = sale.get({ plain: true });
  const labelled = order ? labelledLines(order).map(line => supplyOf(line).productId) : [];
  const returned = (productId, count) =>
    refunds
      .flatMap(refund => refund.lines)
      .filter(line => line.productId === productId)
      .reduce((sum, line) => sum + line[count], 0);

  return {
    ...visit,
    branchName: branch.name,
    items: items.map(item => ({
      ...item,
      returnedQty: returned(item.productId, 'qty'),
      returnedLooseQty: returned(item.productId, 'looseQty'),
      hasLabel: labelled.includes(item.productId),
    })),
  };
};

/** What a patient was handed at any branch, newest first. An order or a dispensing ends in a sale too. */
export const readHistory = async (staff, id, page) => {
  const patient = await openPatient(staff, id);
  const { items, nextCursor } = await findPage(
    Sale,
    {
      where: { patientId: patient.id },
      include: [
        { association: 'branch', attributes: ['name'] },
        { association: 'items', separate: true, order: ['position'] },
        { association: 'refunds', separate: true, include: ['lines'] },
        {
          association: 'order',
          attributes: ['id'],
          include: { association: 'lines', separate: true },
        },
      ],
      order: ['at', 'id'],
      descending: true,
    },
    page,
  );
  return { items: items.map(toVisit), nextCursor };
};
