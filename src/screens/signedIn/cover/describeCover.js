import { lapseOf } from '@ambervial/domain/insurance/splitSale';

/** "Casco Mutual · pays 80%". */
export const describeTerms = ({ insurerName, percent, copay }, t, format) =>
  [
    insurerName,
    percent
      ? t('insurers.cover.pays', { percent: format.percent(percent / 100, 4) })
      : t('insurers.cover.afterCopay', { amount: format.money(copay) }),
  ].join(' · ');

/** Why a cover pays nothing today, if it does not. */
export const describeLapse = (cover, today, t, format) => {
  const lapse = lapseOf(cover, today);
  const date = cover.endsOn && format.date(cover.endsOn);
  return lapse && t(`insurers.lapse.${lapse}`, { name: cover.insurerName, date });
};

/** "Insurer $13.55 · patient $3.39". */
export const describeSplit = ({ insurer, patient }, t, { money }) =>
  t('insurers.cover.split', { insurer: money(insurer), patient: money(patient) });
