export const titleOfEntry = ({ kind, correctsNumber }, t) =>
  correctsNumber ? t('register.corrects', { number: correctsNumber }) : t(`register.kind.${kind}`);

/** The words for each particular of an entry, where it has one. */
export const PARTICULARS = {
  party: entry => entry.party,
  address: entry => entry.address,
  prescriber: entry => entry.prescriber,
  collectedBy: entry => entry.collectedBy,
  idChecked: ({ idChecked }, t) =>
    idChecked === null ? null : t(idChecked ? 'products.yes' : 'products.no'),
  suppliedBy: entry => entry.suppliedBy,
  countedUnits: ({ countedUnits }) => countedUnits?.toString(),
  reason: entry => entry.reason,
  witness: ({ witnessName: name, witnessId }, t) =>
    name && t(witnessId ? 'register.witnessByPin' : 'register.witnessByName', { name }),
  lots: ({ lots }) => lots.join(', '),
  document: ({ document }, t) => document && t(`register.document.${document.type}`, document),
  correctedBy: ({ correctedBy }) => correctedBy.join(', '),
  staffName: entry => entry.staffName,
};

/** Those that an entry has, as `{name, label, value}`. */
export const particularsOf = (entry, t) =>
  Object.entries(PARTICULARS)
    .map(([name, words]) => ({
      name,
      label: t(`register.field.${name}`, { context: entry.kind }),
      value: words(entry, t),
    }))
    .filter(({ value }) => value);
