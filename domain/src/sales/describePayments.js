import { roundedTotalOf } from './cashRounding.js';
import { owedAfter, tenderedFor } from './settle.js';

/** "Card", or "Insurance · Casco Mutual". */
export const titleOfPayment = ({ method, insurerName }, t) =>
  [t(`terms.method.${method}`), insurerName].filter(Boolean).join(' · ');

/** A receipt's rows for how it was paid. Insurers come first, then the patient's share and how they paid that. */
export const describePayments = (sale, { t, format: { money, date } }) => {
  const rowOf = payment => ({
    label: titleOfPayment(payment, t),
    value: money(payment.amount),
    notes: [
      payment.paymentRef && t('sales.receipt.reference', payment),
      payment.movedOn &&
        t('insurers.move.note', { name: payment.formerInsurerName, date: date(payment.movedOn) }),
    ].filter(Boolean),
  });
  const tendered = tenderedFor(sale);
  const insurers = tendered.filter(payment => payment.insurerId);
  const share = money(owedAfter(roundedTotalOf(sale), insurers));

  return [
    ...insurers.map(rowOf),
    insurers.length > 0 && { label: t('insurers.patientPays'), value: share, strong: true },
    ...tendered.filter(payment => !payment.insurerId).map(rowOf),
    Number(sale.change) > 0 && { label: t('sales.receipt.change'), value: money(sale.change) },
  ].filter(Boolean);
};
