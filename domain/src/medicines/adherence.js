/** Adds `due`, and `share`: doses taken ÷ doses due, or null while none was. */
export const withShare = counts => {
  const due = counts.taken + counts.skipped + counts.missed;
  return { ...counts, due, share: due > 0 ? counts.taken / due : null };
};

/** Several sets of counts as one, such as those of a taper's steps. */
export const addCounts = sets =>
  withShare(
    Object.fromEntries(
      ['taken', 'skipped', 'missed', 'extra', 'otherAmounts'].map(name => [
        name,
        sets.reduce((total, counts) => total + counts[name], 0),
      ]),
    ),
  );

/** Counts planned doses by how they ended. `extra` are those taken outside any schedule. */
export const tallyDoses = doses => {
  const count = (status, planned = true) =>
    doses.filter(dose => dose.status === status && dose.planned === planned).length;
  return withShare({
    taken: count('taken'),
    skipped: count('skipped'),
    missed: count('missed'),
    extra: count('taken', false),
  });
};

/** One word for a day's doses, in which the one that most needs a look wins. */
export const statusOfDay = doses =>
  ['missed', 'overdue', 'upcoming', 'skipped', 'taken', 'unasked'].find(status =>
    doses.some(dose => dose.status === status),
  );
