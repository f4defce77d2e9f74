import { Refusal } from '@ambervial/domain/errors';
import { APPROVER_ROLES, mayApprove } from '@ambervial/domain/sales/approvals';
import { Op } from 'sequelize';
import { isRepeat } from '../../../db/createOnce.js';
import { Membership } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { auditWrongApprovalPin } from '../../identity/signIn/auditWrongPins.js';
import { isPinOf } from '../../identity/signIn/secrets.js';
import { colleagueSource } from '../../identity/signIn/sources.js';

const findApprovers = (branch, where) =>
  Membership.ofTenant(branch).findAll({
    where: {
      role: APPROVER_ROLES,
      ...where,
      branchId: { [Op.or]: [null, branch.id] },
      active: true,
    },
    include: { association: 'profile', attributes: ['id', 'pinHash'], required: true },
    order: [['role', 'DESC'], 'staffName'],
  });

/** `among` is a condition on memberships, for a matter that other roles may approve. */
export const listApprovers = async (branch, among) =>
  wholeList(
    (await findApprovers(branch, among)).map(({ id, staffName, role, profile }) => ({
      id,
      name: staffName,
      role,
      hasPin: profile.pinHash !== null,
    })),
  );

/** The colleague whose PIN came with a request. Wrong tries are counted and audited, so call it before a transaction opens. */
export const verifyApproval = async (staff, branch, { membershipId, pin }, among) => {
  const [colleague] = await findApprovers(branch, { ...among, id: membershipId });
  if (!colleague) {
    throw new Refusal('sales.notAnApprover', {}, { field: 'approval.membershipId' });
  }
  if (!(await isPinOf(colleague.profile, pin, colleagueSource(staff)))) {
    await auditWrongApprovalPin(staff, branch, colleague);
    throw new Refusal('sales.wrongPin', {}, { field: 'approval.pin' });
  }
  return colleague;
};

/** A request that is sent again needs no approval: its approver may since have left or changed their PIN. */
export const colleagueFor = async (staff, branch, { id, approval }) =>
  approval && !(await isRepeat(id)) ? verifyApproval(staff, branch, approval) : undefined;

/** Who answers for a matter: the person at the till if their own role may, or else the colleague. A refusal carries the `details`. */
export const approverOf = (matter, staff, colleague, details) => {
  const approver = [staff, colleague].find(person => mayApprove(person?.role, matter));
  if (!approver) {
    throw new Refusal(
      `sales.needsApproval.${matter}`,
      { limit: staff.tenant.discountLimitPercent },
      { details },
    );
  }
  return approver;
};
