/** The same for texts that differ only in case, accents, spaces and punctuation. */
export const plainText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s\p{P}]/gu, '')
    .toLowerCase();

const without = (list, others) => {
  const unwanted = new Set(others?.map(plainText));
  return (list ?? []).filter(allergy => !unwanted.has(plainText(allergy)));
};

export const allergyAnswer = allergies => {
  if (!allergies) {
    return 'notAsked';
  }
  return allergies.length > 0 ? 'some' : 'none';
};

/** Every allergy of the lists, once. The result is null, or "not asked", only if they all are. */
export const joinAllergies = (...lists) =>
  lists.some(Boolean)
    ? lists
        .flatMap(list => list ?? [])
        .reduce((joined, allergy) => [...joined, ...without([allergy], joined)], [])
    : null;

/** The list that someone who had `seen` one and saved `wanted` leaves: whatever a colleague added meanwhile stays. */
export const editAllergies = (current, { seen, wanted }) => {
  const addedMeanwhile = without(current, seen);
  const isNews = addedMeanwhile.length > 0 || (current && !seen);
  return joinAllergies(wanted, isNews ? addedMeanwhile : null);
};
