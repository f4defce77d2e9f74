const packNotes = picks =>
  picks.filter(pick => pick.batchNo).map(pick => ({ ...pick, source: 'lot', units: pick.qty }));

const looseNotes = picks =>
  picks.flatMap(pick =>
    pick.isBagged
      ? { ...pick, source: 'bag', units: pick.looseQty }
      : [
          { ...pick, source: 'openBox', units: pick.fromOpenBox },
          { ...pick, source: 'newBox', units: pick.looseQty - pick.fromOpenBox },
        ],
  );

/** Tells a cashier which lots to take a line's packs from, or which boxes its loose units. */
export const describePicks = (picks, { isLoose, t, format }) => {
  const notes = (isLoose ? looseNotes(picks) : packNotes(picks)).filter(note => note.units > 0);
  const context = notes.length > 1 ? 'part' : undefined;

  return notes.map(({ source, units, batchNo, expiry }) =>
    isLoose
      ? [t(`sales.pick.${source}`, { context, units }), batchNo].filter(Boolean).join(' · ')
      : t('sales.pick.lot', { context, units, batchNo, expiry: format.monthYear(expiry) }),
  );
};
