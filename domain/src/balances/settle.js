import Big from 'big.js';
import { leastOf } from '../money.js';

const byDueDate = (one, other) => one.dueDate.localeCompare(other.dueDate) || one.id - other.id;

/**
 * Sets open credits against open charges. `entries` are `{id, dueDate, openAmount}`, with a credit's amount negative.
 * The `wishes`, each `{creditId, chargeId}` and perhaps the most `amount`, go first, and then what falls due first.
 * Gives the new `settlements`, and each entry's `openAmounts` afterwards by its id.
 */
export const settle = (entries, wishes = []) => {
  const open = new Map(entries.map(({ id, openAmount }) => [id, Big(openAmount)]));
  const openOf = id => open.get(id) ?? Big(0);
  const settlements = [];

  const match = ({ creditId, chargeId, amount: most }) => {
    const owed = openOf(chargeId);
    const amount = leastOf(owed, openOf(creditId).neg(), most ?? owed);
    if (amount.gt(0)) {
      open.set(chargeId, owed.minus(amount));
      open.set(creditId, openOf(creditId).plus(amount));
      settlements.push({ creditId, chargeId, amount: amount.toFixed() });
    }
  };

  wishes.forEach(match);
  const ids = [...entries].sort(byDueDate).map(entry => entry.id);
  const chargeIds = ids.filter(id => openOf(id).gt(0));
  let next = 0;
  for (const creditId of ids) {
    while (openOf(creditId).lt(0) && next < chargeIds.length) {
      match({ creditId, chargeId: chargeIds[next] });
      next += openOf(chargeIds[next]).eq(0) ? 1 : 0;
    }
  }
  return { settlements, openAmounts: new Map(ids.map(id => [id, openOf(id).toFixed()])) };
};

/**
 * Shares a payment among the branches whose open `charges` it settles, as `{branchId, amount}`.
 * The charges of `documentIds` go first. What is left over stays with the branch that paid.
 */
export const shareAmongBranches = ({ amount, branchId, documentIds = [] }, charges) => {
  const chosen = new Set(documentIds);
  const isChosen = charge => chosen.has(charge.documentId);
  const queue = [...charges].sort(
    (one, other) => isChosen(other) - isChosen(one) || byDueDate(one, other),
  );
  const shares = new Map();
  let left = Big(amount);

  for (const charge of [...queue, { branchId, openAmount: amount }]) {
    const share = leastOf(left, charge.openAmount);
    if (share.gt(0)) {
      shares.set(charge.branchId, share.plus(shares.get(charge.branchId) ?? 0));
      left = left.minus(share);
    }
  }
  return [...shares].map(([id, share]) => ({ branchId: id, amount: share.toFixed() }));
};
