import { joinAllergies, plainText } from '../patients/allergies.js';

const FILLED_IN = ['dob', 'sex', 'phone', 'phoneDigits', 'address'];

// "DOYLE, Margaret" is Margaret Doyle.
const nameKey = ({ fullName }) =>
  fullName
    .split(/[\s,-]+/)
    .map(plainText)
    .sort()
    .join(' ')
    .trim();

/** For two of one name. Stricter than a likely twin, since no pharmacist looks at the pair. */
const areOnePerson = (one, other) => {
  if (one.dob && other.dob) {
    return one.dob === other.dob;
  }
  if (one.phoneDigits || other.phoneDigits) {
    return one.phoneDigits === other.phoneDigits;
  }
  return !one.dob && !other.dob && plainText(one.address ?? '') === plainText(other.address ?? '');
};

/** Finds those among `people` who are the same person as another. */
export const peopleIndex = (people = []) => {
  const byName = new Map();
  const add = person => {
    const key = nameKey(person);
    (byName.get(key) ?? byName.set(key, []).get(key)).push(person);
  };
  people.forEach(add);
  return {
    add,
    find: person =>
      (byName.get(nameKey(person)) ?? []).filter(other => areOnePerson(person, other)),
  };
};

/** The fields of a record that a row changes. It fills gaps and adds allergies and notes, and takes nothing away. */
export const additionsTo = (record, row) => {
  const gaps = FILLED_IN.filter(field => !record[field] && row[field]);
  const allergies = joinAllergies(record.allergies, row.allergies);
  const isNewNote = row.notes && !record.notes?.includes(row.notes);
  return {
    ...Object.fromEntries(gaps.map(field => [field, row[field]])),
    ...(allergies?.length !== record.allergies?.length && { allergies }),
    ...(isNewNote && { notes: [record.notes, row.notes].filter(Boolean).join('\n') }),
  };
};
