import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { planClose } from '@ambervial/domain/finance/till';
import { createOnce } from '../../../db/createOnce.js';
import { findPage } from '../../../db/findPage.js';
import { DayClose, Till } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { holdTill, readOpenTill } from '../cashDrawer/openTill.js';

const CLOSER = {
  association: 'membership',
  include: { association: 'formerNames', separate: true },
};

const presentClose = close => ({ ...close.get(), staffName: close.membership.nameAt(close.at) });

export const findDayClose = async (staff, id) =>
  presentClose(found(await DayClose.ofBranches(staff).findByPk(id, { include: CLOSER })));

export const listDayCloses = async (staff, { branchId, ...page }) => {
  const { items, nextCursor } = await findPage(
    DayClose.ofBranches(staff, branchId),
    { include: CLOSER, order: ['date', 'id'], descending: true },
    page,
  );
  return { items: items.map(presentClose), nextCursor };
};

export const closeDay = (staff, count) => {
  const { id, branchId, date, countedCash, note } = count;
  const find = () => findDayClose(staff, id);

  const create = async () => {
    const branch = branchOf(staff, branchId);
    const days = await holdTill(branch);
    const till = await readOpenTill(staff, { branchId, date: date ?? days.lastDay });
    const result = planClose(till, count, { days, currency: staff.tenant.currency });

    const close = await DayClose.create({ ...till, ...result, id, note, membershipId: staff.id });
    await Till.update({ closedThrough: close.date }, { where: { branchId: branch.id } });
    await audit(staff, 'dayClose.made', close, { closedDate: close.date, diffAmount: close.diff });
    return find();
  };
  return createOnce({ id, sameAs: [staff.tenantId, branchId, date, countedCash], find, create });
};
