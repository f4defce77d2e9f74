const receiptAt = (url, name) => ({
  url,
  params: { format: 'pdf' },
  name,
  jobUrl: `${url}/print-job`,
});

export const saleReceipt = ({ id, receiptNo }, t) =>
  receiptAt(`/sales/${id}`, t('sales.receipt.fileName', { receiptNo }));

export const repaymentReceipt = ({ id, businessDate }, t) =>
  receiptAt(`/patient-payments/${id}`, t('credit.receipt.fileName', { date: businessDate }));
