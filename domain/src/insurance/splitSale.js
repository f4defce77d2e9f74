import Big from 'big.js';
import { leastOf, sumOf, toMoney } from '../money.js';

/** Why a cover pays nothing `today`, if it does not. Its last day still counts. */
export const lapseOf = ({ endsOn, insurerArchived }, today) => {
  if (endsOn && endsOn < today) {
    return 'ended';
  }
  return insurerArchived ? 'archived' : undefined;
};

/** What the lines come to without those of the `uncovered` products. */
export const coveredTotalOf = (lines, uncovered) =>
  sumOf(lines.filter(line => !uncovered?.includes(line.productId)).map(line => line.total));

const shareOf = (covered, { percent, copay }) =>
  percent ? covered.times(percent).div(100) : covered.minus(leastOf(covered, copay));

/** What the `insurer` and the `patient` each pay for priced `{productId, total}` lines. */
export const splitSale = ({ lines, cover, uncovered, today }, currency) => {
  const covered = lapseOf(cover, today) ? Big(0) : coveredTotalOf(lines, uncovered);
  const insurer = toMoney(shareOf(covered, cover), currency);
  return { insurer, patient: toMoney(coveredTotalOf(lines).minus(insurer), currency) };
};
