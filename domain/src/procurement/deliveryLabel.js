/** Staff know a delivery by its invoice, where it has one. */
export const deliveryLabel = ({ number, invoiceNo }, t) =>
  invoiceNo ? t('deliveries.invoiced', { invoiceNo }) : t('deliveries.numbered', { number });
