import { sumOf } from '../money.js';

const totalOf = lines => sumOf(lines.map(line => line.total));

/**
 * A credit note as each branch's `amount`, set `against` the invoices that its goods came on.
 * It goes to the branch that a line's `delivery` was charged to, wherever the goods have moved since.
 */
export const creditsByBranch = (lines, sendingBranchId) => {
  const branchOf = line => line.delivery?.branchId ?? sendingBranchId;

  return [...new Set(lines.map(branchOf))].map(branchId => {
    const charged = lines.filter(line => branchOf(line) === branchId);
    const deliveryIds = new Set(charged.map(line => line.deliveryId).filter(Boolean));
    return {
      branchId,
      amount: totalOf(charged).neg().toFixed(),
      against: [...deliveryIds].map(documentId => ({
        documentId,
        amount: totalOf(charged.filter(line => line.deliveryId === documentId)),
      })),
    };
  });
};
