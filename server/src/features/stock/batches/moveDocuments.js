import {
  Delivery,
  Order,
  PurchaseOrder,
  Recall,
  Refund,
  Sale,
  Stocktake,
  SupplierReturn,
  Transfer,
} from '../../../db/models/index.js';

const NUMBERED = { options: { attributes: ['id', 'number'] }, numberOf: row => row.number };

// What a move's refId can name, and the number by which staff know it.
const DOCUMENTS = [
  {
    type: 'sale',
    model: Sale,
    options: { attributes: ['id', 'receiptNo'] },
    numberOf: sale => sale.receiptNo,
  },
  { type: 'purchaseOrder', model: PurchaseOrder, ...NUMBERED },
  { type: 'delivery', model: Delivery, ...NUMBERED },
  { type: 'supplierReturn', model: SupplierReturn, ...NUMBERED },
  { type: 'order', model: Order, ...NUMBERED },
  {
    type: 'refund',
    model: Refund,
    options: { attributes: ['id'], include: { association: 'sale', attributes: ['receiptNo'] } },
    numberOf: refund => refund.sale.receiptNo,
  },
  { type: 'transfer', model: Transfer, ...NUMBERED },
  { type: 'stocktake', model: Stocktake, ...NUMBERED },
  { type: 'recall', model: Recall, options: { attributes: ['id'] }, numberOf: () => null },
];

/** Adds to each plain move the `document` that caused it, as `{type, number}`, or null. */
export const withDocuments = async moves => {
  const documents = new Map();
  for (const { type, model, options, numberOf } of DOCUMENTS) {
    const id = moves.map(move => move.refId).filter(refId => refId && !documents.has(refId));
    const rows = id.length > 0 ? await model.findAll({ ...options, where: { id } }) : [];
    rows.forEach(row => documents.set(row.id, { type, number: numberOf(row) }));
  }
  return moves.map(move => ({ ...move, document: documents.get(move.refId) ?? null }));
};
