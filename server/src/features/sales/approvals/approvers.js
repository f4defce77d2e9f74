import { Refusal } from '@ambervial/domain/errors';
import { APPROVER_ROLES, mayApprove } from '@ambervial/domain/sales/approvals';
import { isRepeat } from '../../../db/createOnce.js';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';
import { auditWrongApprovalPin } from '../../identity/signIn/auditWrongPins.js';
import { isPinOf } from '../../identity/signIn/secrets.js';
import { colleagueSource } from '../../identity/signIn/sources.js';

const approversAt = branch => sql`
  memberships m JOIN profiles p ON p.id = m.profile_id
  WHERE m.tenant_id = ${branch.tenantId} AND (m.branch_id IS NULL OR m.branch_id = ${branch.id})
    AND m.active AND m.role = ANY(${APPROVER_ROLES})`;

export const listApprovers = async branch =>
  wholeList(
    await queryRows(sql`
    SELECT m.id, m.staff_name AS name, m.role, p.pin_hash IS NOT NULL AS has_pin
    FROM ${approversAt(branch)} ORDER BY m.role DESC, m.staff_name`),
  );

/** The colleague whose PIN came with a request. Wrong tries are counted and audited, so call it before a transaction opens. */
export const verifyApproval = async (staff, branch, { membershipId, pin }) => {
  const colleague = await queryRow(sql`
    SELECT m.id, m.tenant_id, m.role, m.profile_id, m.staff_name, p.pin_hash
    FROM ${approversAt(branch)} AND m.id = ${membershipId}`);
  if (!colleague) {
    throw new Refusal('sales.notAnApprover', {}, { field: 'approval.membershipId' });
  }
  const { profileId, pinHash } = colleague;
  if (!(await isPinOf({ id: profileId, pinHash }, pin, colleagueSource(staff)))) {
    await auditWrongApprovalPin(staff, branch, colleague);
    throw new Refusal('sales.wrongPin', {}, { field: 'approval.pin' });
  }
  return colleague;
};

/** A request that is sent again needs no approval: its approver may since have left or changed their PIN. */
export const colleagueFor = async (staff, branch, { id, approval }) =>
  approval && !(await isRepeat(id)) ? verifyApproval(staff, branch, approval) : undefined;

/** Who answers for a matter: the person at the till if their own role may, or else the colleague. */
export const approverOf = (matter, staff, colleague) => {
  const approver = [staff, colleague].find(person => mayApprove(person?.role, matter));
  if (!approver) {
    throw new Refusal(`sales.needsApproval.${matter}`, {
      limit: staff.tenant.discountLimitPercent,
    });
  }
  return approver;
};
