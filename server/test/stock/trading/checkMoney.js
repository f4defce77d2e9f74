import assert from 'node:assert/strict';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { queryRow, sql } from '../../../src/db/query.js';
import { checkBooks } from '../../support/books.js';

// `papers` holds what each document says: the value `bought` or `returned`, and what is `owed` to its `supplierId`.

const totalOf = (papers, name) => sumOf([...papers.values()].map(paper => paper[name] ?? 0));

// No report gives these two.
const readUnreported = ({ id: tenantId }) =>
  queryRow(sql`
    SELECT coalesce(-sum(value) FILTER (WHERE reason IN ('adjust', 'expire')), 0) AS lost,
      coalesce(-sum(value) FILTER (WHERE reason IN ('sale', 'return') AND ref_id IN (SELECT id FROM orders WHERE status = 'out_for_delivery')), 0) AS with_couriers
    FROM stock_moves WHERE branch_id IN (SELECT id FROM branches WHERE tenant_id = ${tenantId})`);

export const checkValue = async ({ admin, tenant, papers }) => {
  const [{ totals: sales }, { totals: stock }, unreported] = await Promise.all([
    admin.get('/takings'),
    admin.get('/reports/stock-valuation'),
    readUnreported(tenant),
  ]);
  const parts = {
    ...unreported,
    sold: sales.cost,
    returned: totalOf(papers, 'returned'),
    held: stock.value,
    inTransit: stock.inTransit,
  };
  const gap = sumOf(Object.values(parts)).minus(totalOf(papers, 'bought'));
  assert.ok(gap.eq(0), `${JSON.stringify(parts)} is ${gap} more than was bought`);
};

export const checkBalances = async ({ admin, suppliers, papers, currency }) => {
  for (const { id } of suppliers) {
    const theirs = [...papers.values()].filter(paper => paper.supplierId === id);
    const owed = toMoney(totalOf(theirs, 'owed'), currency);
    const { balance } = await admin.get(`/suppliers/${id}`);
    const { totals } = await admin.get(`/suppliers/${id}/statement`);

    assert.deepEqual([balance, totals.closingBalance], [owed, owed]);
  }
};

/** Each insurer owes what the receipts name it for, less refunds, what it left unpaid, and its payments. */
export const checkInsurers = async ({ admin, insurer, otherInsurer }) => {
  for (const { id } of [insurer, otherInsurer]) {
    const { shares, claimable, unpaid, received } = await queryRow(sql`
      SELECT (SELECT coalesce(sum(amount), 0) FROM payments WHERE insurer_id = ${id})
          - (SELECT coalesce(sum(back.amount), 0) FROM refund_payments back JOIN refunds r ON r.id = back.refund_id
            JOIN payments p ON p.sale_id = r.sale_id AND p.position = back.payment_index WHERE p.insurer_id = ${id}) AS shares,
        coalesce(sum(amount), 0) AS claimable, coalesce(sum(amount - least(paid, amount)), 0) AS unpaid,
        (SELECT coalesce(sum(amount), 0) FROM party_payments WHERE party_id = ${id}) AS received
      FROM claim_lines WHERE insurer_id = ${id}`);
    const { balance } = await admin.get(`/insurers/${id}`);

    assert.deepEqual(
      [claimable, sumOf([balance, unpaid, received])].map(Number),
      [shares, shares].map(Number),
    );
  }
};

/** The journal of each branch and of both, against the reports, the parties' balances and the papers. */
export const checkJournal = async ({ admin, tenant, shops, papers, patient }) => {
  const branchIds = shops.map(shop => shop.branch.id);
  const [accounts] = await Promise.all(
    [branchIds, ...branchIds.map(id => [id])].map(ids => checkBooks(admin, ids)),
  );
  const uninvoiced = [...papers.values()].filter(paper => !paper.supplierId);
  const expected = {
    suppliers: totalOf(papers, 'owed').neg(),
    customers: (await admin.get(`/patients/${patient.id}`)).balance,
    insurers: (await admin.get('/insurers')).totals.balance,
    stock_brought_in: totalOf(uninvoiced, 'bought').neg(),
    with_couriers: (await readUnreported(tenant)).withCouriers,
    insurance_references: 0,
  };
  for (const [account, amount] of Object.entries(expected)) {
    const booked = accounts[account] ?? 0;
    assert.ok(sumOf([amount]).eq(booked), `${account} is ${booked}, not ${amount}`);
  }
  return accounts;
};
