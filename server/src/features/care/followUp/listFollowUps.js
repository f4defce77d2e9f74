import { branchIdsOf } from '@ambervial/domain/branchReach';
import { recordLooks } from '../../patients/consents/looks.js';
import { countPatientsWithReasons, pageOfFollowUps } from './queries.js';
import { runDueChecks } from './runDueChecks.js';

const withReasons = row => ({
  ...row,
  reasons: [...new Set(row.details.map(({ reason }) => reason))],
});

/** A reason that comes from shared readings counts as a look at them, which their owner is shown. */
export const listFollowUps = async (staff, { branchId, ...page }) => {
  const branchIds = branchIdsOf(staff, branchId);
  await runDueChecks(staff);
  const { items, nextCursor } = await pageOfFollowUps(staff.tenantId, branchIds, page);

  const consentIds = items.flatMap(row => row.details).flatMap(({ consentId }) => consentId ?? []);
  await recordLooks(staff, consentIds, 'follow_up');
  return { items: items.map(withReasons), nextCursor };
};

/** A count names nobody, so it is no look at anyone's readings. */
export const countFollowUps = async (staff, branchIds) => {
  await runDueChecks(staff);
  const [{ count }, ...parts] = await countPatientsWithReasons(staff.tenantId, branchIds);
  return { count, parts };
};
