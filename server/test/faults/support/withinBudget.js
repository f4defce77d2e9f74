import assert from 'node:assert/strict';

const BUDGET_MS = 2000;

/** Fails if this process, which holds the server, works long on a request. Processor time ignores a busy machine. */
export const withinBudget = async (label, request) => {
  const before = process.cpuUsage();
  const reply = await request();
  const spentMs = process.cpuUsage(before).user / 1000;
  assert.ok(spentMs < BUDGET_MS, `${label} took ${Math.round(spentMs)} ms of processor time`);
  return reply;
};
