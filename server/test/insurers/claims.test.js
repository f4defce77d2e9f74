import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sumOf } from '@ambervial/domain/money';
import { addDays } from '@ambervial/domain/time';
import { BalanceEntry } from '../../src/db/models/index.js';
import { queryRow, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { openInsurance } from '../support/insurers.js';
import { interruptAt } from '../support/interruptAt.js';
import { createPatient } from '../support/patients.js';
import { pdfText } from '../support/pdfText.js';
import { withServer } from '../support/withServer.js';

withServer();

const debtOf = async ({ id: partyId }) =>
  sumOf((await BalanceEntry.findAll({ where: { partyId } })).map(entry => entry.amount)).toFixed(2);

const stagesOf = ({ balance, unclaimed, waiting, toReceive }) =>
  [balance, unclaimed, waiting, toReceive].map(Number);

const short = (sale, paid, rest) => ({ saleId: sale.id, outcome: 'short', paid, rest });

for (const rest of ['write_off', 'rebill']) {
  test(`of 495.00 at 80%, 100.00 is refunded and the insurer pays 300.00, which leaves 16.00 as a ${rest}`, async () => {
    const { cover, sellInsured, takeBack, cream, finance, patient, ...desk } =
      await openInsurance();
    await cover({ percent: 80 });
    const sale = await sellInsured();
    const claim = await desk.claim();
    assert.deepEqual([claim.total, sale.payments[1].amount], ['396.00', '99.00']);

    const { payments } = await takeBack(sale, cream);
    assert.equal(payments.find(({ method }) => method === 'cash').amount, '20.00');
    assert.equal((await finance.get(`/claims/${claim.id}`)).total, '316.00');

    const { status, paid, writtenOff, rebilled } = await desk.answer(claim, [
      short(sale, '300', rest),
    ]);
    const billed = rest === 'rebill' ? '16.00' : '0.00';
    assert.deepEqual(
      [status, paid, rebilled, 16 - writtenOff],
      ['answered', '300.00', billed, Number(billed)],
    );
    assert.deepEqual(stagesOf(await desk.account()), [300, 0, 0, 300]);
    await desk.receive('300.00');
    assert.deepEqual(stagesOf(await desk.account()), [0, 0, 0, 0]);
    assert.equal(await debtOf(patient), billed);
  });
}

test('with no patient, cover or claim, the balance follows a sale, a refund and a payment', async () => {
  const { sellInsured, takeBack, receive, account, cream, finance, insurer } =
    await openInsurance();
  const sale = await sellInsured({ patientId: undefined });
  assert.equal((await account()).balance, '396.00');
  assert.deepEqual(
    (await takeBack(sale, cream)).payments.map(({ amount }) => amount),
    ['80.00', '20.00'],
  );
  assert.equal((await account()).balance, '316.00');
  const payment = await receive('300.00');
  assert.equal((await account()).balance, '16.00');

  await finance.post(`/insurer-payments/${payment.id}/cancel`, { reason: 'Another insurer’s' });
  const { items } = await finance.get(`/insurers/${insurer.id}/statement`);
  assert.deepEqual(
    items.map(line => line.balance),
    ['316.00', '16.00', '316.00', '396.00'],
  );
});

test('a lump sum that came before the answers counts once', async () => {
  const { sellInsured, claim, answer, receive, account } = await openInsurance();
  const [first, second] = [await sellInsured(), await sellInsured()];
  const made = await claim();
  await sellInsured();
  await receive('696.00');
  assert.deepEqual(stagesOf(await account()), [492, 396, 792, -696]);

  await answer(made, [short(first, '300', 'write_off'), { saleId: second.id, outcome: 'paid' }]);
  const after = await account();
  assert.deepEqual([stagesOf(after), after.ageing.credit], [[396, 396, 0, 0], '0.00']);
});

test('a payment settles the sales that were agreed before older ones', async () => {
  const { sellInsured, claim, answer, receive } = await openInsurance();
  const [older, agreed] = [await sellInsured(), await sellInsured()];
  await answer(await claim(), [{ saleId: agreed.id, outcome: 'paid' }]);
  await receive('396.00');

  const charge = await BalanceEntry.findOne({ where: { documentId: older.id } });
  assert.equal(Number(charge.openAmount), 396);
});

test('a sale is in one claim only, net of earlier refunds, whoever claims at once', async () => {
  const { sellInsured, takeBack, cream, pen, finance, insurer } = await openInsurance();
  const [partly, wholly] = [await sellInsured(), await sellInsured()];
  await takeBack(partly, cream);
  await takeBack(wholly, cream);
  await takeBack(wholly, pen);
  const attempt = extra => finance.attempt.post('/claims', { insurerId: insurer.id, ...extra });

  await assertRefused(
    attempt({ to: addDays(partly.businessDate, -1) }),
    422,
    'insurers.nothingToClaim',
  );
  const replies = await Promise.all([attempt(), attempt(), attempt()]);
  const [made, ...others] = replies.filter(({ status }) => status < 300).map(({ body }) => body);
  assert.deepEqual([made.reference, made.saleCount, made.total, others], ['CL-1', 1, '316.00', []]);
  assert.deepEqual((await attempt({ id: made.id })).body, made);
});

test('a refund after the answer first lowers the rest, and then what the insurer pays', async () => {
  const { sellInsured, takeBack, claim, answer, receive, account, cream, pen, patient } =
    await openInsurance();
  const [billed, lost] = [await sellInsured(), await sellInsured()];
  await answer(await claim(), [short(billed, '300', 'rebill'), short(lost, '380', 'write_off')]);
  await receive('680.00');

  await takeBack(billed, cream);
  assert.deepEqual([await debtOf(patient), (await account()).balance], ['16.00', '0.00']);
  await takeBack(lost, cream);
  assert.equal((await account()).balance, '-64.00');
  await takeBack(billed, pen);
  assert.deepEqual([await debtOf(patient), (await account()).balance], ['0.00', '-364.00']);
});

test('an answer is changed or taken back, a sale taken out, and a claim cancelled', async () => {
  const desk = await openInsurance();
  const { sellInsured, claim, answer, account, patient, finance } = desk;
  const [one, other] = [await sellInsured(), await sellInsured()];
  const made = await claim();
  await answer(made, [short(one, '300', 'rebill'), short(other, '390', 'rebill')]);
  const kept = await createPatient(desk);
  await desk.pharmacist.post(`/patients/${kept.id}/merges`, { duplicateId: patient.id });
  const standing = async () => [...stagesOf(await account()), Number(await debtOf(kept))];

  await answer(made, [{ saleId: one.id, outcome: 'rejected', rest: 'write_off' }]);
  assert.deepEqual(await standing(), [390, 0, 0, 390, 6]);
  await answer(made, [{ saleId: one.id, outcome: 'waiting' }]);
  assert.deepEqual(await standing(), [786, 0, 396, 390, 6]);
  assert.equal((await answer(made, [{ saleId: one.id, outcome: 'removed' }])).saleCount, 1);
  assert.deepEqual(await standing(), [786, 396, 0, 390, 6]);

  const cancel = () => finance.attempt.post(`/claims/${made.id}/cancel`, { reason: 'Wrong month' });
  assert.equal((await cancel()).body.status, 'cancelled');
  await assertRefused(cancel(), 409, 'balances.alreadyCancelled');
  assert.deepEqual(await standing(), [792, 792, 0, 0, 0]);
  assert.equal((await claim()).saleCount, 2);
});

test('answers are booked once, all or none, and not on a sale that has changed', async () => {
  const { sellInsured, takeBack, claim, answer, account, cream, finance } = await openInsurance();
  const [sale, nameless] = [await sellInsured(), await sellInsured({ patientId: undefined })];
  const made = await claim();
  const attempt = (...answers) => answer(made, answers, finance.attempt);
  const good = short(sale, '300', 'write_off');

  await assertRefused(attempt(good, short(nameless, '1', 'rebill')), 422, 'insurers.nobodyToBill');
  await assertRefused(attempt(short(sale, '396', 'write_off')), 422, 'insurers.notShort');
  await assertRefused(attempt(short(sale, '1.005', 'write_off')), 422);
  await assertRefused(attempt(good, good), 422);
  await assertRefused(attempt({ ...good, saleId: randomUUID() }), 409, 'insurers.notInClaim');
  await takeBack(sale, cream);
  await assertRefused(
    attempt({ ...good, version: made.lines[0].version }),
    409,
    'insurers.claimChanged',
  );
  assert.equal((await account()).balance, '712.00');

  const body = { id: randomUUID(), answers: [good] };
  await Promise.all([body, body].map(sent => finance.post(`/claims/${made.id}/answers`, sent)));
  assert.equal((await account()).balance, '696.00');
});

test('a claim’s files name the member and the covered goods, and its screen no medicine', async () => {
  const { cover, sellInsured, paying, claim, cream, finance, pharmacist, patient } =
    await openInsurance();
  await cover({ percent: 80, memberNo: 'CM-1' });
  await pharmacist.patch(`/patients/${patient.id}`, { fullName: '=Samuel' });
  await sellInsured({ uncovered: [cream.id], payments: paying('316.00') });
  const made = await claim();
  await cover({ percent: 80, memberNo: 'CM-2' });
  const fileAs = format => finance.get(`/claims/${made.id}?format=${format}`);

  const [csv, pdf] = [String(await fileAs('csv')), await pdfText(await fileAs('pdf'))];
  assert.match(csv, /"'=Samuel",CM-2,.*1 × Insulin pen.*,395\.00,316\.00\r\n$/);
  assert.match(pdf, /Claim CL-1.*Casco Mutual.*CM-2.*Insulin pen.*1 sale\s+\$316\.00/s);
  assert.doesNotMatch(csv + pdf, /Calamine|undefined/);
  assert.doesNotMatch(JSON.stringify(made), /Insulin/);
});

test('a refund holds the account of a patient who was billed before it changes anything', async () => {
  const { sellInsured, takeBack, claim, answer, cream, patient } = await openInsurance();
  const sale = await sellInsured();
  await answer(await claim(), [short(sale, '300', 'rebill')]);

  await interruptAt(
    'refunds',
    () => takeBack(sale, cream),
    async () => {
      const { isFree } = await queryRow(
        sql`SELECT pg_try_advisory_xact_lock(hashtextextended(${`balance ${patient.id}`}, 0)) AS is_free`,
      );
      assert.equal(isFree, false);
    },
  );
});
