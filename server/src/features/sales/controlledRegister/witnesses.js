import { Refusal } from '@ambervial/domain/errors';
import { ROLES } from '@ambervial/domain/roles';
import { Op } from 'sequelize';
import { listApprovers, verifyApproval } from '../approvals/approvers.js';

// Any colleague may witness, but nobody is their own witness through a second role.
const othersThan = person => ({ role: ROLES, profileId: { [Op.ne]: person.id } });

export const listWitnesses = (person, branch) => listApprovers(branch, othersThan(person));

/** A colleague who typed their PIN, or a visitor by name. Call it before a transaction opens. */
export const verifyWitness = async ({ person, staff }, branch, { approval, witnessName }) => {
  if (approval) {
    const colleague = await verifyApproval(staff, branch, approval, othersThan(person));
    return { witnessId: colleague.id, witnessName: colleague.staffName };
  }
  if (witnessName.localeCompare(staff.name, 'en', { sensitivity: 'base' }) === 0) {
    throw new Refusal('register.refusal.ownWitness', {}, { field: 'witnessName' });
  }
  return { witnessName };
};
