export const fieldOf = (columns, header) =>
  Object.keys(columns).find(field => columns[field] === header);

/** The columns once `header` holds `field`, or nothing. The field that it held gets null, so that it is not guessed again. */
export const assignColumn = (columns, header, field) => {
  const former = fieldOf(columns, header);
  return { ...columns, ...(former && { [former]: null }), ...(field && { [field]: header }) };
};
