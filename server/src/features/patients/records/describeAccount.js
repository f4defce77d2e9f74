import { agreeOnNameAndBirth } from '@ambervial/domain/patients/areLikelyTwins';
import { readNameWords } from './queries.js';

/** Whose account a profile is, and whether its name or birth date `differs` from a record's. */
export const describeAccount = async ({ fullName, email, dob }, patient) => {
  const name = fullName ?? email;
  return { name, differs: !agreeOnNameAndBirth(patient, { ...(await readNameWords(name)), dob }) };
};
