/** What tells a supplier which goods these are: "Lot A1 · expiry 3 May 2028 · invoice 4471". */
export const describeSource = ({ batchNo, expiry, invoiceNo }, t, format) =>
  [
    batchNo ? t('suppliers.source.lot', { batchNo }) : t('suppliers.source.noLot'),
    expiry && t('suppliers.source.expiry', { date: format.date(expiry) }),
    invoiceNo && t('suppliers.source.invoice', { invoiceNo }),
  ]
    .filter(Boolean)
    .join(' · ');
