/**
 * The kinds of party with whom a pharmacy keeps a balance, and the modules whose staff see it. Those that `owe` the
 * pharmacy have `termDays` to pay. A patient has one record and one limit, so their account `spansBranches`.
 */
export const PARTIES = {
  supplier: { modules: ['procurement'] },
  patient: { modules: ['credit'], owe: true, termDays: 30, spansBranches: true },
  insurer: { modules: ['finance'], owe: true, termDays: 30 },
};
