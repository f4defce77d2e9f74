/** A note about a lot, or about the stock of goods that have none. */
export const lotNote = (note, values) => ({
  code: values.batchNo ? `imports.note.${note}` : `imports.note.withoutLot.${note}`,
  values,
});
