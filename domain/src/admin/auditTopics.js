/** The audit log's filter: each topic with the entities whose actions it shows. */
export const AUDIT_TOPICS = {
  sales: ['sale', 'refund'],
  orders: ['order', 'orderLine', 'prescription'],
  stock: ['product', 'productImport', 'stock', 'stocktake', 'transfer', 'recall'],
  purchasing: ['supplier', 'purchaseOrder'],
  finance: ['till', 'expense', 'dayClose'],
  staff: ['membership', 'invite'],
  settings: ['tenant', 'branch'],
};

export const topicOf = entity =>
  Object.keys(AUDIT_TOPICS).find(topic => AUDIT_TOPICS[topic].includes(entity));
