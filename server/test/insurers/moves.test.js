import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { BalanceEntry } from '../../src/db/models/index.js';
import { checkBooks, readJournal } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { openInsurance } from '../support/insurers.js';
import { interruptAt } from '../support/interruptAt.js';
import { pdfText } from '../support/pdfText.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

/** A sale of which Casco owes 396.00, where it should have been Pine. */
const openWrongSale = async () => {
  const desk = await openInsurance();
  const { finance, insurer: casco } = desk;
  const pine = await finance.post('/insurers', { name: 'Pine State' });
  await desk.cover({ percent: 80 });
  const sale = await desk.sellInsured();
  const accountOf = ({ id }) => finance.get(`/insurers/${id}`);

  return {
    ...{ ...desk, casco, pine, sale, accountOf },
    move: (extra, client = finance, { id } = sale) =>
      client.post(`/sales/${id}/insurer-moves`, {
        fromInsurerId: casco.id,
        insurerId: pine.id,
        ...extra,
      }),
    balances: async () => [(await accountOf(casco)).balance, (await accountOf(pine)).balance],
    statementOf: async ({ id }) =>
      (await finance.get(`/insurers/${id}/statement`)).items.map(line => [line.kind, line.amount]),
  };
};

test('what is left of a share moves on both statements, and later claims and refunds follow it', async () => {
  const { admin, finance, branch, casco, pine, sale, cream, pen, ...desk } = await openWrongSale();
  await desk.takeBack(sale, cream);
  const [wrongClaim, journal] = [await desk.claim(), await readJournal(admin)];

  const { paymentRef } = await desk.move({ memberNo: 'PS-9' });
  assert.equal(paymentRef, 'PS-9');
  assert.deepEqual(await desk.statementOf(casco), [
    ['moved_out', '-316.00'],
    ['refund', '-80.00'],
    ['sale', '396.00'],
  ]);
  assert.deepEqual(await desk.statementOf(pine), [['moved_in', '316.00']]);
  assert.deepEqual(await readJournal(admin), journal);
  assert.equal((await finance.get(`/claims/${wrongClaim.id}`)).saleCount, 0);
  const receipt = await pdfText(await finance.get(`/sales/${sale.id}?format=pdf`));
  assert.match(receipt, /Pine State.*PS-9.*Moved from Casco Mutual on/s);
  const [{ action, details }] = (await admin.get('/audit-logs')).items;
  assert.deepEqual([action, details.movedAmount], ['insurer.shareMoved', '316.00']);

  const claim = await desk.claim({ insurerId: pine.id });
  const csv = String(await finance.get(`/claims/${claim.id}?format=csv`));
  assert.match(csv, /PS-9.*316\.00/);
  assert.doesNotMatch(csv, /CM-4471/);
  await desk.answer(claim, [{ saleId: sale.id, outcome: 'short', paid: '300', rest: 'rebill' }]);
  assert.deepEqual(await desk.balances(), ['0.00', '300.00']);

  await desk.takeBack(sale, pen);
  assert.deepEqual(await desk.balances(), ['0.00', '0.00']);
  assert.equal((await checkBooks(admin, [branch.id])).customers, undefined);
});

test('a moved share stays due when the sale was, and a lump sum that had settled it goes to another', async () => {
  const { finance, casco, pine, sale, move, accountOf, ...desk } = await openWrongSale();
  const dueDate = addDays(sale.businessDate, -40);
  await BalanceEntry.update({ dueDate }, { where: { documentId: sale.id } });
  await desk.sellInsured();
  const payment = await desk.receive('100');

  await move();
  const owedBy = async insurer => {
    const { notDue, upTo60 } = (await accountOf(insurer)).ageing;
    return [notDue, upTo60];
  };
  assert.deepEqual(await owedBy(pine), ['0.00', '396.00']);
  assert.deepEqual(await owedBy(casco), ['296.00', '0.00']);

  await finance.post(`/insurer-payments/${payment.id}/cancel`, { reason: 'Bounced' });
  assert.deepEqual(await owedBy(casco), ['396.00', '0.00']);
});

test('a move that was itself a slip is moved back, with the member number from the cover', async () => {
  const { casco, pine, sale, cream, move, balances, ...desk } = await openWrongSale();
  assert.equal((await move()).payments[0].paymentRef, null);
  await desk.takeBack(sale, cream);
  const { payments } = await move({ fromInsurerId: pine.id, insurerId: casco.id });
  assert.deepEqual([payments[0].insurerName, payments[0].paymentRef], ['Casco Mutual', 'CM-4471']);
  assert.deepEqual(await balances(), ['316.00', '0.00']);

  await desk.answer(await desk.claim(), [
    { saleId: sale.id, outcome: 'rejected', rest: 'write_off' },
  ]);
  const { ageing } = await desk.account();
  assert.deepEqual(new Set(Object.values(ageing)), new Set(['0.00']));
});

test('a share does not move while it is answered, once it is refunded, or to an insurer that cannot take it', async () => {
  const { finance, casco, pine, sale, move, balances, ...desk } = await openWrongSale();
  const attempt = (extra, other) => move(extra, finance.attempt, other);
  const claim = await desk.claim();
  const answer = (outcome, rest) => desk.answer(claim, [{ saleId: sale.id, outcome, rest }]);

  for (const outcome of ['paid', 'rejected']) {
    await answer(outcome, 'write_off');
    await assertRefused(attempt(), 409, 'insurers.move.answered');
  }
  await answer('waiting');
  await assertRefused(attempt({ insurerId: casco.id }), 422, 'insurers.move.alreadyCharged');
  await assertRefused(attempt({ insurerId: (await openInsurance()).insurer.id }), 404);
  const inCash = await desk.sellInsured({ payments: [{ method: 'cash', amount: '495' }] });
  await assertRefused(attempt({}, inCash), 409, 'insurers.move.notCharged');
  assert.deepEqual(await balances(), ['396.00', '0.00']);

  await desk.takeBack(sale, desk.cream);
  await desk.takeBack(sale, desk.pen);
  await assertRefused(attempt(), 422, 'insurers.allRefunded');
  await finance.patch(`/insurers/${pine.id}`, { archived: true });
  await assertRefused(attempt(), 422, 'insurers.lapse.archived');
});

test('one of a sale’s two insurers moves alone', async () => {
  const { finance, pine, move, balances, accountOf, ...desk } = await openWrongSale();
  const topUp = await finance.post('/insurers', { name: 'Top-up Fund' });
  const second = { method: 'insurance', insurerId: topUp.id, amount: '50' };
  const sale = await desk.sellInsured({ payments: [second, ...desk.paying('200')] });

  const { payments } = await move({}, finance, sale);
  assert.deepEqual(
    payments.map(payment => payment.insurerId),
    [undefined, pine.id, topUp.id],
  );
  assert.deepEqual(
    [...(await balances()), (await accountOf(topUp)).balance],
    ['396.00', '200.00', '50.00'],
  );
});

test('a repeat moves nothing more, and a second tablet is refused', async () => {
  const { finance, move, balances } = await openWrongSale();
  const id = randomUUID();
  await Promise.all([move({ id }), move({ id })]);
  await assertRefused(move({}, finance.attempt), 409, 'insurers.move.notCharged');
  assert.deepEqual(await balances(), ['0.00', '396.00']);
});

test('a refund and an answer that come during a move go by the new insurer', async () => {
  const { finance, sale, cream, move, balances, ...desk } = await openWrongSale();
  const claim = await desk.claim();
  let others;
  await interruptAt('balance_entries', move, () => {
    others = Promise.all([
      desk.takeBack(sale, cream),
      desk.answer(claim, [{ saleId: sale.id, outcome: 'paid' }], finance.attempt),
    ]);
  });
  const [, answered] = await others;
  assert.equal(answered.body.code, 'insurers.notInClaim');
  assert.deepEqual(await balances(), ['0.00', '316.00']);
});

test('an erased member’s name moves with the share, and goes with the new number once that is paid', async () => {
  const { admin, patient, pine, move, claim, answer, receive, sale } = await openWrongSale();
  await admin.post(`/patients/${patient.id}/erasure`, { password: admin.password });
  await move({ memberNo: 'PS-31337' });
  await runJob('forget-settled-members');

  const made = await claim({ insurerId: pine.id });
  const [{ patientName, memberNo }] = made.lines;
  assert.deepEqual([patientName, memberNo], [patient.fullName, 'PS-31337']);
  await answer(made, [{ saleId: sale.id, outcome: 'paid' }]);
  await receive('396', { insurerId: pine.id });
  await runJob('forget-settled-members');
  assert.deepEqual(await tablesThatHold(['PS-31337']), []);
});
