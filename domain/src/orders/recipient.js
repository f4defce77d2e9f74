import { Refusal } from '../errors.js';

export const RECIPIENTS = ['self', 'other'];

export const isForSomeoneElse = ({ recipient }) => recipient === 'other';

/** Who a draft is for, as it is stored. Only someone else has a name and a birth date. */
export const recipientOf = draft => {
  const { recipientName = null, recipientDob = null } = isForSomeoneElse(draft) ? draft : {};
  return { recipient: draft.recipient ?? null, recipientName, recipientDob };
};

/** A pharmacist needs both the name and the birth date to find someone else's record. */
export const checkRecipient = (order, today) => {
  if (!isForSomeoneElse(order)) {
    return;
  }
  const field = ['recipientName', 'recipientDob'].find(name => !order[name]);
  if (field) {
    throw new Refusal(`repeats.refusal.${field}`, {}, { field });
  }
  if (order.recipientDob > today) {
    throw new Refusal('patients.bornLater', {}, { field: 'recipientDob' });
  }
};
