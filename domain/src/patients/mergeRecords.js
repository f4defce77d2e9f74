import { joinAllergies, plainText } from './allergies.js';

const FILLED_IN = ['dob', 'sex', 'phone', 'address', 'language', 'creditLimit'];
const COMPARED = ['fullName', 'dob', 'phoneDigits', 'address'];

const differ = (one, other) => one && other && plainText(one) !== plainText(other);

/** The details of the record that stays. Where the two disagree it keeps its own, and its notes get the other's. */
export const mergeRecords = (kept, duplicate, { t, format }) => {
  const shown = { dob: duplicate.dob && format.date(duplicate.dob), phoneDigits: duplicate.phone };
  const others = COMPARED.filter(field => differ(kept[field], duplicate[field])).map(
    field => shown[field] ?? duplicate[field],
  );
  const notes = [
    kept.notes,
    duplicate.notes,
    others.length > 0 && t('patients.alsoRecorded', { details: others.join(' · ') }),
  ];

  return {
    ...Object.fromEntries(FILLED_IN.map(field => [field, kept[field] ?? duplicate[field]])),
    allergies: joinAllergies(kept.allergies, duplicate.allergies),
    notes: [...new Set(notes.filter(Boolean))].join('\n') || null,
  };
};
