/** The audit log's filter: each topic with the entities whose actions it shows. */
export const AUDIT_TOPICS = {
  sales: ['sale'],
  orders: ['order', 'prescription'],
  patients: ['patient', 'patientImport', 'ownPair'],
  stock: [
    'product',
    'productImport',
    'stockBatch',
    'stockLevel',
    'expiredStock',
    'stocktake',
    'transfer',
    'recall',
    'register',
  ],
  purchasing: ['supplier', 'supplierReturn', 'purchaseOrder', 'delivery'],
  finance: [
    'till',
    'shift',
    'cashMove',
    'expense',
    'supplierPayment',
    'dayClose',
    'insurer',
    'claim',
    'insurerPayment',
  ],
  staff: ['membership', 'invite'],
  settings: ['tenant', 'branch'],
};

export const topicOf = entity =>
  Object.keys(AUDIT_TOPICS).find(topic => AUDIT_TOPICS[topic].includes(entity));
