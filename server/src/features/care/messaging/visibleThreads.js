import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { Op } from 'sequelize';
import { Thread } from '../../../db/models/index.js';

export const customerBranchesOf = staff =>
  roleCan(staff.role, 'write', 'customerThreads') ? branchIdsOf(staff) : [];

/** People write their readings to a pharmacist, so no other role reads those threads. */
export const readsPatientThreads = staff => roleCan(staff.role, 'write', 'followUp');

const conditionsByKind = ({ person, staff }) => {
  const isMember = { '$member.profile_id$': person.id };
  if (!staff) {
    return { customers: { ...isMember, branchId: { [Op.ne]: null }, unlinked: false } };
  }
  const { tenantId } = staff;
  const seesWholeTenant = roleCan(staff.role, 'read', 'admin') && !staff.branchId;
  return {
    customers: {
      tenantId,
      branchId: customerBranchesOf(staff),
      ...(!readsPatientThreads(staff) && { patientId: null }),
    },
    staff: { tenantId, branchId: null, ...(!seesWholeTenant && isMember) },
  };
};

/** The threads that the caller may see, of one `kind` or of both. The caller's own row is joined as `member`. */
export const visibleThreads = (caller, kind) => {
  const conditions = conditionsByKind(caller);
  const profileId = caller.person.id;
  return Thread.scope({
    include: [{ association: 'member', attributes: [], where: { profileId }, required: false }],
    where: kind ? found(conditions[kind]) : { [Op.or]: Object.values(conditions) },
  });
};

export const findVisibleThread = async (caller, id, options) =>
  found(await visibleThreads(caller).findByPk(id, options));
