/** "Dr Amara Sesay · written 6 Jan 2027 · valid until 6 Jul 2027" */
export const describePaper = ({ prescriber, issuedOn, validUntil }, t, format) =>
  t('dispensing.paper.summary', {
    prescriber,
    issuedOn: format.date(issuedOn),
    validUntil: format.date(validUntil),
  });
