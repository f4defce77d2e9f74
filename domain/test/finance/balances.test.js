import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { summariseBalance } from '../../src/balances/ageing.js';
import { settle, shareAmongBranches } from '../../src/balances/settle.js';
import { sumOf, toMoney } from '../../src/money.js';
import { creditFor } from '../../src/supplierReturns/creditFor.js';
import { addDays } from '../../src/time.js';
import { checkProperty } from '../support/checkProperty.js';

const TODAY = '2027-03-01';

const cents = (min, max) => fc.integer({ min, max }).map(count => Big(count).div(100).toFixed(2));
const entriesOf = openAmount =>
  fc
    .array(
      fc.record({
        openAmount,
        dueDate: fc.integer({ min: -120, max: 60 }).map(days => addDays(TODAY, days)),
        branchId: fc.constantFrom('a', 'b', 'c'),
      }),
    )
    .map(entries => entries.map((entry, id) => ({ ...entry, id })));
const totalOf = (rows, name) => sumOf(rows.map(row => row[name]));

test('settling keeps the balance, never oversettles, and leaves only charges or only credits', () => {
  checkProperty(
    entriesOf(cents(-9999, 9999)),
    fc.nat(9),
    fc.nat(9),
    (entries, creditId, chargeId) => {
      const left = [...settle(entries, [{ creditId, chargeId }]).openAmounts];
      const amounts = left.map(([, amount]) => amount);

      assert.ok(sumOf(amounts).eq(totalOf(entries, 'openAmount')));
      assert.ok(amounts.every(amount => amount >= 0) || amounts.every(amount => amount <= 0));
      assert.ok(
        left.every(([id, amount]) =>
          Big(amount).times(Big(entries[id].openAmount).minus(amount)).gte(0),
        ),
      );
    },
  );
});

test('the ages of a balance add up to it', () => {
  checkProperty(entriesOf(cents(-9999, 9999)), entries => {
    const { balance, overdue, ageing } = summariseBalance(entries, TODAY, 'USD');
    const late = entries.filter(entry => entry.dueDate < TODAY && entry.openAmount > 0);

    assert.ok(totalOf(entries, 'openAmount').eq(balance));
    assert.ok(sumOf(Object.values(ageing)).eq(balance));
    assert.ok(totalOf(late, 'openAmount').eq(overdue));
  });
});

test('a payment’s shares add up to it, and only the branch that paid gets more than it owes', () => {
  checkProperty(entriesOf(cents(1, 9999)), cents(1, 50000), (charges, amount) => {
    const shares = shareAmongBranches({ amount, branchId: 'a' }, charges);
    const owedBy = id =>
      totalOf(
        charges.filter(({ branchId }) => branchId === id),
        'openAmount',
      );

    assert.ok(totalOf(shares, 'amount').eq(amount));
    assert.ok(
      shares.every(share => share.branchId === 'a' || owedBy(share.branchId).gte(share.amount)),
    );
  });
});

test('a credit note’s lines add up to the rounded cost, or to the credit agreed, in any currency', () => {
  const line = fc.record({
    value: fc.nat(9999999).map(count => Big(count).div(10000).toFixed()),
    taxRate: fc.constantFrom('0', '5.5', '20'),
  });
  const currencies = fc.constantFrom('JPY', 'USD', 'KWD');
  checkProperty(
    fc.array(line, { minLength: 1 }),
    currencies,
    fc.nat(100),
    (lines, currency, percent) => {
      const full = creditFor({ lines }, currency);
      const credit = toMoney(Big(full.total).times(percent).div(100), currency);
      const agreed = creditFor({ lines, credit }, currency);

      assert.equal(full.net, toMoney(totalOf(lines, 'value'), currency));
      assert.equal(agreed.total, credit);
      for (const note of [full, agreed]) {
        assert.ok(totalOf(note.lines, 'total').eq(note.total));
        assert.ok(note.lines.every(({ net, tax }) => net >= 0 && tax >= 0));
      }
    },
  );
});
