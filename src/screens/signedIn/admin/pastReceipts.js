/**
 * What a form with a PastReceiptsField sends, given the `names` of its receipt details. A date with no edit to any of them
 * is for those that were saved earlier, so they are sent again.
 */
export const withPastReceipts = (changes, values, names) =>
  values.onReceiptsSince && !names.some(name => name in changes)
    ? { ...changes, ...Object.fromEntries(names.map(name => [name, values[name]])) }
    : changes;
