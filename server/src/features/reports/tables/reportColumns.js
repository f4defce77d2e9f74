/** Makers of CSV columns that are titled by, and by default hold, the row's field of that name. */
export const reportColumns = t => {
  const words = (name, value = row => row[name]) => ({ title: t(`reports.column.${name}`), value });
  return { words, figures: (...names) => names.map(name => ({ ...words(name), isNumber: true })) };
};

/** The columns that say which receipt a row belongs to. */
export const receiptColumns = t => {
  const { words } = reportColumns(t);
  // Looked up once, since an export may have a million rows.
  const kinds = t('reports.kind', { returnObjects: true });
  return [
    words('date'),
    words('time'),
    words('branchName'),
    words('kind', entry => kinds[entry.kind]),
    words('receiptNo'),
  ];
};
