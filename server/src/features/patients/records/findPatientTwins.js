import { areLikelyTwins } from '@ambervial/domain/patients/areLikelyTwins';
import { Op } from 'sequelize';
import { Patient } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { withPhoneDigits } from './phoneDigits.js';
import { pageByName, readNameWords } from './queries.js';
import { shownTo } from './readPatient.js';

const MOST_CANDIDATES = 500;
const MOST_TWINS = 10;

/** The records that may be of the person with this `{fullName, dob, phone}`. */
export const findPatientTwins = async (staff, details) => {
  const { dob, phoneDigits } = withPhoneDigits(details, staff.tenant);
  const name = await readNameWords(details.fullName);
  const withSameNumbers = await Patient.ofTenant(staff).findAll({
    where: { [Op.or]: [dob && { dob }, phoneDigits && { phoneDigits }].filter(Boolean) },
    order: ['words', 'id'],
    limit: MOST_CANDIDATES,
    raw: true,
  });
  const namesakes = await pageByName(staff, name, { limit: MOST_CANDIDATES });
  const candidates = new Map([...withSameNumbers, ...namesakes.items].map(row => [row.id, row]));

  return wholeList(
    [...candidates.values()]
      .filter(other => areLikelyTwins({ words: name.words, dob, phoneDigits }, other))
      .slice(0, MOST_TWINS)
      .map(twin => shownTo(staff, twin)),
  );
};
