import { createFormat } from '@ambervial/domain/format';
import { tillRollPdf } from '../../sales/receipts/tillRollPdf.js';

export const repaymentPdf = ({ tenant }, payment, reader) => {
  const { t, language } = reader;
  const { money, date } = createFormat({ language, currency: tenant.currency });
  const { reference, cancelledAt } = payment;

  return tillRollPdf(tenant, payment.branchId, reader, {
    fileName: t('credit.receipt.fileName', { date: payment.businessDate }),
    title: t(cancelledAt ? 'balances.corrected.payment' : 'credit.receipt.title'),
    facts: [date(payment.businessDate), t('sales.receipt.servedBy', { name: payment.staffName })],
    sections: [
      [{ label: payment.patientName ?? t('credit.erased'), value: '' }],
      [
        { label: t('credit.receipt.paid'), value: money(payment.amount), strong: true },
        {
          label: t(`terms.method.${payment.method}`),
          value: money(payment.amount),
          notes: reference ? [t('sales.receipt.reference', { paymentRef: reference })] : [],
        },
      ],
      ...(cancelledAt
        ? []
        : [[{ label: t('credit.receipt.stillOwed'), value: money(payment.balanceAfter) }]]),
    ],
  });
};
