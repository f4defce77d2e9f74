import { inTransaction } from '../../db/connection.js';
import { Profile } from '../../db/models/Profile.js';
import { findListedBranch } from '../pharmacies/listedBranches.js';
import { readMe } from './readMe.js';

export const updateProfile = async (person, changes) => {
  await inTransaction(async () => {
    if (changes.homeBranchId && changes.homeBranchId !== person.homeBranchId) {
      await findListedBranch(changes.homeBranchId);
    }
    await Profile.update(changes, { where: { id: person.id } });
  });
  return readMe(person);
};
