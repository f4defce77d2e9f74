// Each reason for a move, as the entry for units that leave and for units that come in.
const KINDS = {
  sale: ['supplied'],
  return: ['correction', 'refunded'],
  receive: ['correction', 'received'],
  transfer: ['transfer_out', 'transfer_in'],
  supplier_return: ['sent_back', 'correction'],
  expire: ['expired'],
  adjust: ['missing', 'found'],
};

const NAMED_ADJUSTMENTS = ['damaged', 'sent_back'];

/** What the register calls a move of so many signed `units`, for the ledger's `reason` and `kind`. */
export const kindOfEntry = ({ reason, kind }, units) =>
  NAMED_ADJUSTMENTS.includes(kind) ? kind : (KINDS[reason]?.[units < 0 ? 0 : 1] ?? 'correction');
