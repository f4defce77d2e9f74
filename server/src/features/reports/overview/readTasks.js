import { sumOf, toMoney } from '@ambervial/domain/money';
import { INVOICE_NOTICE_DAYS, seesFigures, taskKindsOf } from '@ambervial/domain/overviewTasks';
import { PURCHASE_STEPS } from '@ambervial/domain/procurement/purchaseOrders';
import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays } from '@ambervial/domain/time';
import pLimit from 'p-limit';
import { PurchaseOrder, Transfer } from '../../../db/models/index.js';
import { sumChargesDue } from '../../balances/entries/readBalances.js';
import { countFollowUps } from '../../care/followUp/listFollowUps.js';
import { countUnreachedWalkIns } from '../../care/recalls/queries.js';
import { countOwingsByBranch } from '../../orders/owings/queries.js';
import {
  countOpenOrdersByBranch,
  countRepacksByBranch,
} from '../../orders/tracking/countOrders.js';
import { findBagsToUnpack, findDeliveriesToPayBack } from '../../orders/tracking/leftToDo.js';
import { countLevelsByBranch } from '../../stock/levels/readLevels.js';
import { expiringTotals } from '../tables/queries.js';

// A patient who cannot be reached must not keep a recall on the list for ever.
const RECALL_CALL_DAYS = 90;
// All at once, a chain's statements would hold the event loop while they are written, and then every core.
const READERS_AT_ONCE = 3;

const counting = (rows, countOf) => ({ parts: rows.map(row => ({ ...row, count: countOf(row) })) });
const countingByBranch = (rows, branchIds) => ({
  parts: branchIds.map(branchId => ({
    branchId,
    count: rows.filter(row => row.branchId === branchId).length,
  })),
});
const totalOf = (amounts, currency) => toMoney(sumOf(amounts).abs(), currency);

/** Each gives a task's `parts`, which are its counts by branch or by recall, and perhaps its `amount`. */
const READERS = {
  recallCalls: async ({ staff, branchIds, today }) => ({
    parts: await countUnreachedWalkIns(
      staff.tenantId,
      branchIds,
      addDays(today, -RECALL_CALL_DAYS),
    ),
  }),
  unpacks: async ({ branchIds }) => countingByBranch(await findBagsToUnpack(branchIds), branchIds),
  reviews: async ({ branchIds }) =>
    counting(await countOpenOrdersByBranch(branchIds), row => row.review),
  repacks: async ({ branchIds }) => ({ parts: await countRepacksByBranch(branchIds) }),
  paybacks: async ({ branchIds, currency }) =>
    countingByBranch(await findDeliveriesToPayBack(branchIds, currency), branchIds),
  orders: async ({ branchIds }) => ({
    parts: (await countOpenOrdersByBranch(branchIds)).map(({ branchId, queue, byStatus }) => ({
      branchId,
      count: queue,
      toPack: byStatus.submitted,
    })),
  }),
  shortDays: ({ tills, currency }) => {
    const closes = tills.map(till => till.lastClose).filter(close => close?.diff < 0);
    const diffs = closes.map(close => close.diff);
    return { ...counting(closes, () => 1), amount: totalOf(diffs, currency) };
  },
  unclosedDays: ({ tills }) => ({
    parts: tills
      .filter(till => till.openSince)
      .map(({ branchId, openSince }) => ({ branchId, count: 1, date: openSince })),
  }),
  owings: async ({ branches }) => counting(await countOwingsByBranch(branches), row => row.inStock),
  followUps: ({ staff, branchIds }) => countFollowUps(staff, branchIds),
  invoices: async ({ staff, branchId, today, currency }) => {
    const dueBy = addDays(today, INVOICE_NOTICE_DAYS);
    const parts = await sumChargesDue(staff, { party: 'supplier', branchId }, dueBy);
    const amounts = parts.map(part => part.amount);
    return { parts, amount: totalOf(amounts, currency) };
  },
  transfers: async ({ staff: { tenantId }, branchIds }) => {
    const rows = await Transfer.count({
      where: { tenantId, toBranchId: branchIds, status: 'sent' },
      group: ['toBranchId'],
    });
    return { parts: rows.map(({ toBranchId, count }) => ({ branchId: toBranchId, count })) };
  },
  lowStock: async ({ branches }) =>
    counting(await countLevelsByBranch(branches, ['low', 'out']), row => row.low + row.out),
  deliveries: async ({ staff, branchId }) => ({
    parts: await PurchaseOrder.ofBranches(staff, branchId).count({
      where: { tenantId: staff.tenantId, status: PURCHASE_STEPS.receive.from },
      group: ['branchId'],
    }),
  }),
  expiring: async ({ staff, branches, branchIds, today, currency }) => {
    const [rows, totals] = await Promise.all([
      countLevelsByBranch(branches, ['expiring']),
      seesFigures(staff.role) && expiringTotals({ branchIds, to: addDays(today, EXPIRING_DAYS) }),
    ]);
    return {
      ...counting(rows, row => row.expiring),
      ...(totals && { amount: toMoney(totals.value, currency) }),
    };
  },
};

const readTask = async (kind, scope) => {
  const { parts, ...task } = await READERS[kind](scope);
  return {
    kind,
    count: parts.reduce((sum, part) => sum + part.count, 0),
    ...task,
    parts: parts.filter(part => part.count > 0).sort((one, other) => other.count - one.count),
  };
};

export const readTasks = async scope => {
  const tasks = await pLimit(READERS_AT_ONCE).map(taskKindsOf(scope.staff.role), kind =>
    readTask(kind, scope),
  );
  return tasks.filter(task => task.count > 0);
};
