import { findInsurer } from '../../balances/insurers/readInsurers.js';
import { findAgreedSaleIds } from '../claims/queries.js';
import { paymentsWith } from './paymentsWith.js';

export const {
  find: findInsurerPayment,
  record: takeInsurerPayment,
  cancel: cancelInsurerPayment,
} = paymentsWith('insurer', {
  findParty: findInsurer,
  settlesFirst: ({ insurerId }) => findAgreedSaleIds(insurerId),
  auditedAs: { made: 'insurerPayment.made', cancelled: 'insurerPayment.cancelled' },
});
