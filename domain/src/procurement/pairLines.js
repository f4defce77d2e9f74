import { comparableLot } from '../stock/isSameLot.js';

const lot = line => comparableLot(line.batchNo);

// What two lines of one product must share to be the same line, the surest evidence first.
const EVIDENCE = [
  line => [line.id],
  line => [lot(line), line.expiry, line.qty, Number(line.costPrice)],
  line => [lot(line), line.expiry],
  line => [lot(line)],
  line => [line.expiry, line.qty],
  line => [line.qty],
  line => [line.expiry],
  () => [],
];

/** For each corrected line, the booked line that it stands for, if any. */
export const pairLines = (booked, corrected) => {
  const pairs = corrected.map(() => undefined);
  for (const evidenceOf of EVIDENCE) {
    const keyOf = line => JSON.stringify([line.productId, ...evidenceOf(line)]);
    const free = booked.filter(line => !pairs.includes(line));
    const freeKeys = free.map(keyOf);
    corrected.forEach((line, index) => {
      const place = pairs[index] ? -1 : freeKeys.indexOf(keyOf(line));
      if (place !== -1) {
        pairs[index] = free[place];
        freeKeys[place] = null;
      }
    });
  }
  return pairs;
};
