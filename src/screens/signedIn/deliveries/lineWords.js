const percent = (value, format) => format.percent(value / 100, 4);

const WORDS = {
  expiry: (value, format) => format.date(value),
  invoiceDate: (value, format) => format.date(value),
  dueDate: (value, format) => format.date(value),
  qty: (value, format) => format.number(value),
  freeQty: (value, format) => format.number(value),
  costPrice: (value, format) => format.unitCost(value),
  discount: (value, format) => format.money(value),
  total: (value, format) => format.money(value),
  discountPercent: percent,
  taxRate: percent,
};

/** The value of one field of a delivery or its line, for people to read. */
export const valueWords = (field, value, format) =>
  value === null ? '–' : (WORDS[field]?.(value, format) ?? value);

/** "10 × $55.00 · 1 free · 5% off · Lot K17, expires 30 Jun 2040" */
export const lineWords = (line, { t, format }) => {
  const shown = field => valueWords(field, line[field] ?? 0, format);
  const extra = field =>
    Number(line[field]) > 0 && t(`deliveries.line.${field}`, { value: shown(field) });

  return [
    line.qty > 0 && `${shown('qty')} × ${shown('costPrice')}`,
    ...['freeQty', 'discountPercent', 'taxRate'].map(extra),
    line.batchNo && t('deliveries.line.lot', { batchNo: line.batchNo, expiry: shown('expiry') }),
  ]
    .filter(Boolean)
    .join(' · ');
};
