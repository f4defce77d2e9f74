import { publish } from '../../../realtime/publish.js';

export const publishPurchaseOrder = ({ id, branchId, status }) =>
  publish(
    { type: 'purchaseOrder.updated', purchaseOrderId: id, status },
    { branchId, modules: ['procurement'] },
  );
