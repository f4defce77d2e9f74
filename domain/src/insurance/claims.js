import Big from 'big.js';
import { Refusal } from '../errors.js';
import { exactMoney, leastOf } from '../money.js';
import { bareWord } from '../sheets/cellText.js';

export const ANSWERS = ['paid', 'short', 'rejected'];

/** What can become of the part that an insurer does not pay. Each is a kind of entry on its statement. */
export const RESTS = ['write_off', 'rebill'];

const PREFIX = 'CL-';

export const referenceOfClaim = ({ number }) => PREFIX + number;

export const numberOfClaim = reference => Number(reference.slice(PREFIX.length));

export const leavesRest = outcome => ['short', 'rejected'].includes(outcome);

/** What an answer leaves unpaid. A later refund lowers this first, and only then what the insurer pays. */
export const unpaidOf = ({ amount, paid }) => Big(amount).minus(leastOf(amount, paid ?? amount));

export const outcomeOf = line => {
  if (Big(line.amount).eq(0)) {
    return 'refunded';
  }
  if (line.paid === null) {
    return 'waiting';
  }
  if (unpaidOf(line).eq(0)) {
    return 'paid';
  }
  return Big(line.paid).eq(0) ? 'rejected' : 'short';
};

export const statusOfClaim = ({ cancelReason, waiting }) => {
  if (cancelReason) {
    return 'cancelled';
  }
  return Big(waiting).gt(0) ? 'waiting' : 'answered';
};

const paidShort = ({ amount, receiptNo }, paid, currency) => {
  if (Big(paid).gte(amount)) {
    throw new Refusal('insurers.notShort', { receiptNo, amount, currency }, { field: 'paid' });
  }
  return exactMoney(paid, currency, 'paid');
};

/** A claim line's `{paid, rest, reason}` after an answer. */
export const planAnswer = (line, { outcome, paid, rest, reason = null }, currency) => {
  if (!leavesRest(outcome)) {
    return { paid: outcome === 'paid' ? line.amount : null, rest: null, reason: null };
  }
  const { receiptNo } = line;
  if (outcomeOf(line) === 'refunded') {
    throw new Refusal('insurers.allRefunded', { receiptNo });
  }
  if (rest === 'rebill' && !line.patientId) {
    throw new Refusal('insurers.nobodyToBill', { receiptNo }, { field: 'rest' });
  }
  return { paid: outcome === 'short' ? paidShort(line, paid, currency) : '0', rest, reason };
};

/** The outcomes that one answer to these lines may have. */
export const choicesFor = ([{ outcome }, ...others]) => {
  if (others.length > 0) {
    return ['paid', 'rejected', 'removed'];
  }
  return (
    { refunded: ['removed'], waiting: [...ANSWERS, 'removed'] }[outcome] ?? [
      ...ANSWERS,
      'waiting',
      'removed',
    ]
  );
};

/** One answer for each of the lines, as they were seen. */
export const answersFor = (lines, answer) =>
  lines.map(({ saleId, version }) => ({ ...answer, saleId, version }));

/** A claim's lines with an `outcome`, and with `q` as their receipt's number, or else in the name or member number. */
export const linesMatching = (lines, { q = '', outcome }) => {
  const chosen = lines.filter(line => !outcome || line.outcome === outcome);
  const byReceipt = chosen.filter(line => String(line.receiptNo) === q);
  const wanted = bareWord(q);
  const isNamed = line => bareWord([line.patientName, line.memberNo].join(' ')).includes(wanted);
  return byReceipt.length > 0 ? byReceipt : chosen.filter(isNamed);
};
