import Big from 'big.js';
import { Conflict, Refusal } from '../errors.js';
import { sumOf, toMoney } from '../money.js';
import { flowsByMethod } from './flowsByMethod.js';
import { cashDifference, expectedCashOf, isInOpenTill } from './till.js';

export const CASH_DIRECTIONS = ['in', 'out'];
export const FLOAT_SOURCES = ['drawer', 'safe'];
export const SHIFT_FIGURES = ['openingFloat', 'countedCash'];

const INCOMING_FLOWS = ['taken', 'repaid', 'putIn'];

/** What flows, each `{flow, amount}`, add to a drawer. */
const netOf = flows =>
  sumOf(flows.map(({ flow, amount }) => Big(amount).times(INCOMING_FLOWS.includes(flow) ? 1 : -1)));

/** A shift's cash, step by step, and its difference. They are withheld until the drawer has been counted. */
export const shiftFigures = ({ openingFloat, countedCash }, flows, currency) => {
  if (countedCash === null) {
    return { cash: null, expectedCash: null, diff: null };
  }
  const sums = { method: 'cash' };
  for (const { flow, amount } of flows) {
    sums[flow] = Big(amount).plus(sums[flow] ?? 0);
  }
  const [cash] = flowsByMethod([sums], currency);
  const expectedCash = expectedCashOf({ openingFloat, cash }, currency);
  return { cash, expectedCash, diff: cashDifference(countedCash, expectedCash, currency) };
};

const cameBefore = ({ tillDate, at }, shift) =>
  tillDate < shift.tillDate || (tillDate === shift.tillDate && at && at <= shift.startedAt);

const isFromSafe = shift => shift.floatSource === 'safe';

/**
 * The least that the branch must have begun with, for its shifts to have had their floats. One from the safe counts in
 * full. Any other comes first from drawers already counted and from cash taken outside any shift, so a drawer that is
 * handed on adds nothing. `shifts` and the `outside` flows are in order of time.
 */
const floatNeededBy = (shifts, outside) => {
  const ended = shifts.filter(shift => shift.endedAt).sort((a, b) => a.endedAt - b.endedAt);
  const flows = [...outside];
  let [drawn, needed] = [Big(0), Big(0)];

  for (const shift of shifts.filter(one => !isFromSafe(one))) {
    while (ended.length > 0 && ended[0].id !== shift.id && ended[0].endedAt <= shift.startedAt) {
      drawn = drawn.minus(ended.shift().countedCash);
    }
    while (flows.length > 0 && cameBefore(flows[0], shift)) {
      drawn = drawn.minus(netOf([flows.shift()]));
    }
    drawn = drawn.plus(shift.openingFloat);
    const fromFloat = drawn.minus(shift.soldBefore);
    needed = fromFloat.gt(needed) ? fromFloat : needed;
  }
  return needed.plus(sumOf(shifts.filter(isFromSafe).map(shift => shift.openingFloat)));
};

/** What the shifts of one close come to. `flows` went through their drawers, and `outside` ones through none of them. */
export const addUpShifts = ({ date, openingFloat }, { shifts, flows, outside }, currency) => {
  const beyondFloat = floatNeededBy(shifts, outside).minus(openingFloat);
  return {
    furtherFloats: toMoney(beyondFloat.gt(0) ? beyondFloat : 0, currency),
    cashOutside: toMoney(netOf(outside), currency),
    cashOfLaterDays: toMoney(netOf(flows.filter(flow => flow.tillDate > date)), currency),
    diff: toMoney(sumOf(shifts.map(shift => shift.diff ?? 0)), currency),
  };
};

/** The lines under a till's or a close's shifts, for screen and PDF. */
export const shiftTotals = ({ shifts, diff }) => [
  ...['cashOutside', 'cashOfLaterDays']
    .map(name => ({ name, amount: shifts[name] }))
    .filter(({ amount }) => !Big(amount).eq(0)),
  { name: 'diff', amount: shifts.diff, isResult: true },
  ...(diff ? [{ name: 'otherDiff', amount: Big(diff).minus(shifts.diff), isResult: true }] : []),
];

/** `seenFlowCount`, if given, is the shift's `flowCount` when the counting began. */
export const checkCountable = ({ endedAt, flowCount }, seenFlowCount) => {
  if (endedAt) {
    throw new Conflict('shifts.alreadyCounted');
  }
  if ((seenFlowCount ?? flowCount) !== flowCount) {
    throw new Conflict('shifts.cashMoved');
  }
};

/** The day whose close counts cash put in or taken out. One entered after the count belongs to the shift's own day. */
export const tillDateOfCashMove = (shift, days) => {
  if (!shift.endedAt) {
    return days.openDate;
  }
  return isInOpenTill(shift, days) ? shift.tillDate : null;
};

export const checkShiftCovers = (shift, payment, days) => {
  const isOfSameTill = isInOpenTill(shift, days) === Boolean(payment.tillDate);
  if (shift.branchId !== payment.branchId || !isOfSameTill || payment.tillDate < shift.tillDate) {
    throw new Refusal('shifts.ofAnotherDay', {}, { field: 'shiftId' });
  }
};
