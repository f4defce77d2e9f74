import { Refusal } from '@ambervial/domain/errors';
import { Membership } from '../../../db/models/index.js';
import { refreshAccounts } from '../../identity/profiles/refreshAccounts.js';
import { renameMembership } from './renameStaff.js';

/** Gives a person a role. Someone who held it before gets the same membership back, with its history. */
export const grantRole = async (person, { tenantId, branchId, role }) => {
  if (!person.fullName) {
    throw new Refusal('admin.nameNeeded');
  }
  const grant = { profileId: person.id, tenantId, branchId, role };
  const earlier = await Membership.findOne({ where: grant, order: [['active', 'DESC']] });

  await refreshAccounts([person.id]);
  if (!earlier) {
    return Membership.create({ ...grant, staffName: person.fullName });
  }
  await renameMembership(earlier, person.fullName);
  return earlier.update({ active: true });
};
