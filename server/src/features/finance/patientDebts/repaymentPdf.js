import { createFormat } from '@ambervial/domain/format';
import Big from 'big.js';
import { tillRollPdf } from '../../sales/receipts/tillRollPdf.js';

export const repaymentPdf = ({ tenant }, payment, reader) => {
  const { t, language } = reader;
  const { money, date } = createFormat({ language, currency: tenant.currency });
  const { reference, rounding, cancelledAt } = payment;
  const amount = money(Big(payment.amount).abs());
  const paid = t(payment.amount < 0 ? 'balances.paidBack' : 'credit.receipt.paid');

  return tillRollPdf(payment, reader, {
    fileName: t('credit.receipt.fileName', { date: payment.businessDate }),
    title: t(cancelledAt ? 'balances.corrected.payment' : 'credit.receipt.title'),
    facts: [date(payment.businessDate), t('sales.receipt.servedBy', { name: payment.staffName })],
    sections: [
      [{ label: payment.patientName ?? t('credit.erased'), value: '' }],
      [
        { label: paid, value: amount, strong: true },
        {
          label: t(`terms.method.${payment.method}`),
          value: amount,
          notes: reference ? [t('sales.receipt.reference', { paymentRef: reference })] : [],
        },
        ...(Big(rounding).eq(0) ? [] : [{ label: t('pricing.rounding'), value: money(rounding) }]),
      ],
      ...(cancelledAt
        ? []
        : [[{ label: t('credit.receipt.stillOwed'), value: money(payment.balanceAfter) }]]),
    ],
  });
};
