import { branchesOf } from '@ambervial/domain/branchReach';
import { FIGURES, shownCount } from '@ambervial/domain/followUp/programFigures';
import { Branch } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { runDueChecks, runEveryDueCheck } from '../followUp/runDueChecks.js';
import { queryMonths, saveThisMonth } from './queries.js';

const asShown = counts => ({
  month: counts.month,
  ...Object.fromEntries(FIGURES.map(figure => [figure, shownCount(counts[figure])])),
});

export const readProgramFigures = async (staff, { program, branchId }) => {
  const branches = branchesOf(staff, branchId);
  await runDueChecks(staff);
  return wholeList((await queryMonths(branches, program)).map(asShown));
};

/** A past month cannot be counted afterwards, since a consent that ends leaves nothing behind. */
export const saveProgramFigures = async () => {
  await runEveryDueCheck();
  await saveThisMonth(await Branch.findAll({ attributes: ['id', 'timeZone'] }));
};
