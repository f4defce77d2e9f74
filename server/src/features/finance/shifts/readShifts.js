import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { addUpShifts, shiftFigures } from '@ambervial/domain/finance/shifts';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Shift } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readTillDays } from '../cashDrawer/queries.js';
import { drawerOpeningsOf } from './drawerOpenings.js';
import { listFlowsOutside, sumShiftFlows } from './queries.js';
import { ownOpenShift, reachableShifts } from './reachableShifts.js';

const withAuthors = association => ({
  association,
  separate: true,
  include: ['membership'],
  order: ['at'],
});

const flowsOf = shifts => sumShiftFlows(shifts.map(shift => shift.id));

const withName = row => ({ ...row.get(), staffName: row.membership.staffName });

const presentShifts = (staff, shifts, flows) => {
  const flowsByShift = new Map(shifts.map(({ id }) => [id, []]));
  flows.forEach(flow => flowsByShift.get(flow.shiftId).push(flow));

  return shifts.map(shift => {
    const own = flowsByShift.get(shift.id);
    return {
      ...withName(shift),
      ...shiftFigures(shift, own, staff.tenant.currency),
      flowCount: own.reduce((count, flow) => count + flow.flowCount, 0),
    };
  });
};

const presentMoves = moves =>
  moves
    .filter(move => !move.cancelsId)
    .map(move => ({
      ...withName(move),
      cancelReason: moves.find(other => other.cancelsId === move.id)?.reason ?? null,
    }));

export const findShift = async (staff, id) => {
  const shift = found(
    await reachableShifts(staff).findByPk(id, {
      include: ['membership', 'counter', withAuthors('cashMoves'), withAuthors('corrections')],
    }),
  );
  return {
    ...presentShifts(staff, [shift], await flowsOf([shift]))[0],
    counterName: shift.counter?.staffName ?? null,
    cashMoves: presentMoves(shift.cashMoves),
    corrections: shift.corrections.map(withName),
    drawerOpenings: await drawerOpeningsOf(staff, shift),
  };
};

/** The shifts that cash paid on a date can have come from. */
const coveringDate = async (branch, paidOn) => {
  const tillDate =
    paidOn === todayAt(branch) ? (await readTillDays(branch, paidOn)).openDate : paidOn;
  return { [Op.or]: [{ tillDate }, { endedAt: null, tillDate: { [Op.lt]: tillDate } }] };
};

export const listShifts = async (staff, { branchId, paidOn, ...page }) => {
  const where = paidOn && (await coveringDate(branchOf(staff, branchId), paidOn));
  const { items, nextCursor } = await findPage(
    reachableShifts(staff, branchId),
    { where, include: 'membership', order: ['startedAt', 'id'], descending: true },
    page,
  );
  return { items: presentShifts(staff, items, await flowsOf(items)), nextCursor };
};

export const readOpenShift = async (staff, { branchId }) => ({
  shift: await ownOpenShift(staff, branchOf(staff, branchId).id).findOne({ raw: true }),
});

const asKeptByClose = shift => ({
  id: shift.id,
  membershipId: shift.membershipId,
  staffName: shift.staffName,
  tillDate: shift.tillDate,
  startedAt: shift.startedAt.toISOString(),
  endedAt: shift.endedAt?.toISOString() ?? null,
  openingFloat: shift.openingFloat,
  expectedCash: shift.expectedCash,
  countedCash: shift.countedCash,
  diff: shift.diff,
});

/** The shifts that began on a till's open days, with their totals. Undefined if there are none. */
export const readTillShifts = async (staff, till) => {
  const { branchId, date, closedThrough } = till;
  const rows = await Shift.findAll({
    where: {
      branchId,
      tillDate: { [Op.lte]: date, ...(closedThrough && { [Op.gt]: closedThrough }) },
    },
    include: 'membership',
    order: ['startedAt'],
  });
  if (rows.length === 0) {
    return undefined;
  }
  const flows = await flowsOf(rows);
  const outside = await listFlowsOutside(till);
  const shifts = presentShifts(staff, rows, flows);

  return {
    items: shifts.map(asKeptByClose),
    ...addUpShifts(till, { shifts, flows, outside }, staff.tenant.currency),
  };
};
