import { isCounted } from '@ambervial/domain/medicines/homeStock';
import { daysLeft, isDiscardFirst, lastsToEnd } from '@ambervial/domain/medicines/refills';
import { describeUnits } from '@ambervial/domain/regimens/describe';

/** "5 days left": how long what the person has of a medicine will do, if that is known. */
export const describeHomeStock = (medicine, now, t, format) => {
  if (isDiscardFirst(medicine, now)) {
    return t('medicines.discard.on', { date: format.dayMonth(medicine.discardOn) });
  }
  if (!isCounted(medicine)) {
    return undefined;
  }
  const days = daysLeft(medicine, now);
  return Number.isFinite(days) && !lastsToEnd(medicine, now)
    ? t('medicines.daysLeft', { count: Math.floor(days) })
    : t('medicines.unitsLeft', {
        stock: describeUnits(medicine.stockCount, medicine.unit, t, format),
      });
};
