import { branchIdsOf, branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { planClose } from '@ambervial/domain/finance/till';
import { createOnce } from '../../../db/createOnce.js';
import { DayClose } from '../../../db/models/index.js';
import { queryRow, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { audit } from '../../identity/audit/audit.js';
import { staffNameAt } from '../../pharmacy/staff/queries.js';
import { holdTill, readOpenTill } from './openTill.js';

const closesOf = (staff, branchId) => sql`
  SELECT c.*, ${staffNameAt('c.membership_id', 'c.at')} AS staff_name
  FROM day_closes c WHERE c.branch_id = ANY(${branchIdsOf(staff, branchId)})`;

export const findDayClose = async (staff, id) =>
  found(await queryRow(sql`${closesOf(staff)} AND c.id = ${id}`));

export const listDayCloses = (staff, { branchId, ...page }) =>
  queryPage(closesOf(staff, branchId), { by: ['date', 'id'], descending: true }, page);

export const closeDay = (staff, count) => {
  const { id, branchId, date, countedCash, note } = count;
  const find = () => findDayClose(staff, id);

  const create = async () => {
    const branch = branchOf(staff, branchId);
    const days = await holdTill(branch);
    const till = await readOpenTill(staff, { branchId, date: date ?? days.lastDay });
    const result = planClose(till, count, { days, currency: staff.tenant.currency });

    const close = await DayClose.create({ ...till, ...result, id, note, membershipId: staff.id });
    await queryRow(
      sql`UPDATE tills SET closed_through = ${close.date} WHERE branch_id = ${branch.id}`,
    );
    await audit(staff, 'dayClose.made', close, { closedDate: close.date, diffAmount: close.diff });
    return find();
  };
  return createOnce({ id, sameAs: [staff.tenantId, branchId, date, countedCash], find, create });
};
