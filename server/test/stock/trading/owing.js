import { toMoney } from '@ambervial/domain/money';
import Big from 'big.js';
import { refundOf, saleOf } from '../../support/sales.js';
import { less, NO_CHANGE, oneOf, tryTo } from './steps.js';

const reason = 'A slip';

/** A sale of which a little is `owed`, and the rest paid in cash. Some or all of it may come back later. */
const sellPartlyPaid = async (step, owed) => {
  const { shop, patient, line, dice, coins, later } = step;
  const payments = [{ ...owed, amount: coins(2 + (dice % 7)) }, ...saleOf().payments];
  const sale = await tryTo(
    shop.pharmacist,
    '/sales',
    saleOf([line], { patientId: patient.id, payments }),
  );
  const back = { ...line, qty: oneOf([line.qty, Math.min(line.qty, 1)], dice) };
  if (sale && step.count % 2) {
    later(
      `refund after ${owed.method}`,
      async () =>
        (await tryTo(shop.pharmacist, `/sales/${sale.id}/refunds`, refundOf([back]))) && back,
    );
  }
  return sale;
};

/** Lowers the `party`'s balance by up to half, and may cancel that later. */
const lowerDebt = (name, path, party, details) => async step => {
  const { admin, shop, dice, currency, later } = step;
  const { id, balance } = await admin.get(`/${party}s/${step[party].id}`);
  const amount = toMoney(Big(balance).div(2), currency);
  const body = { [`${party}Id`]: id, branchId: shop.branch.id, amount, ...details };
  const made = Number(amount) > 0 && (await admin.post(path, body));
  if (made && dice % 3 > 0) {
    later(
      `${name} cancelled`,
      async () => (await tryTo(admin, `${path}/${made.id}/cancel`, { reason })) && NO_CHANGE,
    );
  }
  return made && NO_CHANGE;
};

export default {
  'sale on account': async step =>
    (await sellPartlyPaid(step, { method: 'account' })) && less(step.line),

  'insured sale': async step => {
    const { admin, insurer, line, dice, coins, later } = step;
    const sale = await sellPartlyPaid(step, { method: 'insurance', insurerId: insurer.id });
    if (!sale) {
      return undefined;
    }
    const claim = await admin.post('/claims', { insurerId: insurer.id });
    const answer = (outcome, rest) =>
      tryTo(admin, `/claims/${claim.id}/answers`, {
        answers: [{ saleId: sale.id, outcome, paid: coins(1), rest }],
      });
    await answer(oneOf(['short', 'rejected', 'paid'], dice), oneOf(['rebill', 'write_off'], dice));
    later(
      'answer corrected',
      async () => (await answer('short', oneOf(['write_off', 'rebill'], dice))) && NO_CHANGE,
    );
    return less(line);
  },

  // Each move may find the sale refunded, claimed, or settled by a lump sum.
  'sale to the wrong insurer': async step => {
    const { admin, insurer, otherInsurer, line, dice, coins, later } = step;
    const sale = await sellPartlyPaid(step, { method: 'insurance', insurerId: otherInsurer.id });
    if (!sale) {
      return undefined;
    }
    const move = (from, to) =>
      tryTo(admin, `/sales/${sale.id}/insurer-moves`, { fromInsurerId: from.id, insurerId: to.id });
    const wrong = { insurerId: otherInsurer.id, branchId: sale.branchId };

    if (dice % 2) {
      await admin.post('/insurer-payments', { ...wrong, amount: coins(3), method: 'bank' });
    }
    if (dice % 3 === 0) {
      await admin.post('/claims', wrong);
    }
    if (dice % 4 > 1) {
      await move(otherInsurer, insurer);
      later('share moved back', async () => (await move(insurer, otherInsurer)) && NO_CHANGE);
    } else {
      later('share moved', async () => (await move(otherInsurer, insurer)) && NO_CHANGE);
    }
    return less(line);
  },

  repayment: lowerDebt('repayment', '/patient-payments', 'patient', { method: 'card' }),

  'write-off': lowerDebt('write-off', '/patient-write-offs', 'patient', { reason }),

  remittance: lowerDebt('remittance', '/insurer-payments', 'insurer', { method: 'bank' }),
};
