import { findSupplier } from '../../purchasing/suppliers/readSuppliers.js';
import { paymentsWith } from './paymentsWith.js';

export const {
  find: findSupplierPayment,
  record: paySupplier,
  cancel: cancelSupplierPayment,
} = paymentsWith('supplier', {
  findParty: findSupplier,
  settlesFirst: ({ deliveryIds }) => deliveryIds,
  auditedAs: { made: 'supplierPayment.made', cancelled: 'supplierPayment.cancelled' },
});
