import { Refusal } from '@ambervial/domain/errors';
import { dateIn } from '@ambervial/domain/time';
import { inTransaction } from '../../db/connection.js';
import { Profile } from '../../db/models/Profile.js';
import { recountDays } from '../measurements/days.js';
import { moveMedicines } from '../medicines/saveMedicine.js';
import { findListedBranch } from '../pharmacies/listedBranches.js';
import { renameStaff } from '../staff/renameStaff.js';
import { readMe } from './readMe.js';
import { refreshAccounts } from './refreshAccounts.js';

export const updateProfile = async (person, changes) => {
  if (changes.dob > dateIn(Date.now(), person.timeZone)) {
    throw new Refusal('account.bornInFuture', {}, { field: 'dob' });
  }
  await inTransaction(async () => {
    if (changes.homeBranchId && changes.homeBranchId !== person.homeBranchId) {
      await findListedBranch(changes.homeBranchId);
    }
    if (changes.fullName) {
      await renameStaff(person.id, changes.fullName);
    }
    await Profile.update(changes, { where: { id: person.id } });
    if (changes.timeZone && changes.timeZone !== person.timeZone) {
      await recountDays(person.id);
      await moveMedicines(person, changes.timeZone);
    }
    await refreshAccounts([person.id]);
  });
  return readMe(person);
};
