import { branchesOf } from '@ambervial/domain/branchReach';
import { completePeriod } from '@ambervial/domain/finance/periods';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** The branches that a report covers. `today` is the latest date that any of them has reached. */
export const branchScope = (staff, branchId) => {
  const branches = branchesOf(staff, branchId);
  return {
    branchIds: branches.map(branch => branch.id),
    branches,
    today: branches.map(todayAt).sort().at(-1),
    currency: staff.tenant.currency,
  };
};

/** The branches that a report covers, and its period as `from` and `to`. */
export const periodScope = (staff, { branchId, ...asked }) => {
  const scope = branchScope(staff, branchId);
  const { from, to } = completePeriod(asked, scope.today);
  return { ...scope, from, to };
};
