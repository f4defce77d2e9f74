/** Makers of CSV columns that are titled by, and by default hold, the row's field of that name. */
export const reportColumns = t => {
  const words = (name, value = row => row[name]) => ({ title: t(`reports.column.${name}`), value });
  return { words, figures: (...names) => names.map(name => ({ ...words(name), isNumber: true })) };
};
