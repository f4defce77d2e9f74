import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { seesFigures } from '@ambervial/domain/overviewTasks';
import { roleCan } from '@ambervial/domain/roles';
import { readTillStandings } from '../../finance/dayClose/readTillStandings.js';
import { branchScope } from '../../finance/periods/periodScope.js';
import { readChecklist } from '../../pharmacy/settings/readTenant.js';
import { readFigures } from './readFigures.js';
import { readTasks } from './readTasks.js';

/** The owner's checklist, for as long as the pharmacy has nothing to sell. */
const readFirstSteps = async staff => {
  const checklist = await readChecklist(staff, staff.branches);
  return checklist.stock ? undefined : checklist;
};

export const readOverview = async (staff, { branchId }) => {
  const reach = branchScope(staff, branchId);
  const tills = roleCan(staff.role, 'read', 'finance') ? await readTillStandings(reach) : [];
  const scope = { ...reach, staff, branchId, tills };
  const tasks = await readTasks(scope);
  const [figures, checklist] = await Promise.all([
    seesFigures(staff.role) ? readFigures(scope) : undefined,
    runsWholePharmacy(staff) ? readFirstSteps(staff) : undefined,
  ]);
  return { date: scope.today, tasks, figures, checklist };
};
