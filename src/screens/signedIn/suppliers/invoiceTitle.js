export const invoiceTitle = ({ invoiceNo, number }, t) =>
  invoiceNo ? t('suppliers.invoice', { invoiceNo }) : t('suppliers.delivery', { number });
