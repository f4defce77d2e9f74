import { Refusal } from '@ambervial/domain/errors';
import { dateIn } from '@ambervial/domain/time';
import { inTransaction } from '../../../db/connection.js';
import { Profile } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { refreshAccounts } from '../../identity/profiles/refreshAccounts.js';
import { findListedBranch } from '../directory/listedBranches.js';
import { readMe } from './readMe.js';

export const updateProfile = async (person, changes) => {
  if (changes.dob > dateIn(Date.now(), person.timeZone)) {
    throw new Refusal('account.bornInFuture', {}, { field: 'dob' });
  }
  await inTransaction(async () => {
    if (changes.homeBranchId && changes.homeBranchId !== person.homeBranchId) {
      await findListedBranch(changes.homeBranchId);
    }
    if (changes.fullName) {
      await announce('nameChanged', { person, fullName: changes.fullName });
    }
    await Profile.update(changes, { where: { id: person.id } });
    if (changes.timeZone && changes.timeZone !== person.timeZone) {
      await announce('timeZoneChanged', { person, timeZone: changes.timeZone });
    }
    if (changes.homeBranchId !== undefined) {
      await announce('homePharmacyChosen', { person, branchId: changes.homeBranchId });
    }
    await refreshAccounts([person.id]);
  });
  return readMe(person);
};
