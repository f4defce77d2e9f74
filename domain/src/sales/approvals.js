import Big from 'big.js';

export const APPROVER_ROLES = ['pharmacist', 'admin'];

const ROLES_FOR = {
  prescription: ['pharmacist'],
  alert: ['pharmacist'],
  cancellation: [...APPROVER_ROLES, 'finance'],
};

/** Whether a role may approve 'prescription', 'alert', 'discount', 'credit', 'refund' or a payment's 'cancellation'. */
export const mayApprove = (role, matter) => (ROLES_FOR[matter] ?? APPROVER_ROLES).includes(role);

/** A percent is judged as it was asked for, so that rounding never tips it over the limit. */
export const isOverLimit = ({ subtotal, discount, discountPercent }, limitPercent) =>
  Number(discountPercent) > 0
    ? Big(discountPercent).gt(limitPercent)
    : Big(discount).times(100).gt(Big(subtotal).times(limitPercent));

/** What a priced sale needs approved. With `despiteAlert`, it passes a serious alert on a pharmacist's word. */
export const mattersToApprove = (sale, limitPercent) => [
  ...(sale.lines.some(line => line.rxRequired) ? ['prescription'] : []),
  ...(sale.despiteAlert ? ['alert'] : []),
  ...(isOverLimit(sale, limitPercent) ? ['discount'] : []),
];
