import { Conflict } from '@ambervial/domain/errors';
import { Membership } from '../../../db/models/index.js';
import { publish } from '../../../realtime/publish.js';

const activeAdmins = where =>
  Membership.findAll({ where: { ...where, role: 'admin', active: true }, raw: true });

/** Call it after a change, under `lockTenant`: it undoes one that leaves no admin of all branches. */
export const keepOneAdmin = async tenant => {
  const admins = await activeAdmins({ tenantId: tenant.id, branchId: null });
  if (admins.length === 0 && !tenant.closedAt) {
    throw new Conflict('admin.lastAdmin', { name: tenant.name });
  }
};

export const refreshStaffLists = async tenantId => {
  const admins = await activeAdmins({ tenantId });
  await publish({ type: 'staff.updated' }, { membershipIds: admins.map(({ id }) => id) });
};
