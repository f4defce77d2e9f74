import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openInsurance } from '../support/insurers.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

/** A desk with one sale to a member, whose `surname` is also in their member number. */
const openWithMember = async (surname, create = createPatient) => {
  const desk = await openInsurance();
  const { admin } = desk;
  const patient = await create(desk, { fullName: `Ada ${surname}` });
  await desk.cover({ percent: 80, memberNo: `M-${surname}` }, patient);
  return {
    ...desk,
    sale: await desk.sellInsured({ patientId: patient.id }),
    erase: () => admin.post(`/patients/${patient.id}/erasure`, { password: admin.password }),
    holders: async () => {
      await runJob('forget-settled-members');
      return tablesThatHold([surname]);
    },
  };
};

const KEPT = ['erased_members'];

test('an erased patient’s sale can still be claimed, and loses the name once it is paid', async () => {
  const { sale, erase, holders, claim, answer, receive, finance } = await openWithMember('Okonkwo');
  await erase();
  assert.deepEqual(await holders(), KEPT);

  const made = await claim();
  const memberOf = ({ lines: [line] }) => [line.patientName, line.memberNo, line.isErased];
  assert.deepEqual(memberOf(made), ['Ada Okonkwo', 'M-Okonkwo', true]);
  assert.match(String(await finance.get(`/claims/${made.id}?format=csv`)), /Ada Okonkwo,M-Okonkwo/);

  const short = { saleId: sale.id, outcome: 'short', paid: '300', reason: 'Okonkwo’s limit' };
  await assertRefused(
    answer(made, [{ ...short, rest: 'rebill' }], finance.attempt),
    422,
    'insurers.nobodyToBill',
  );
  await answer(made, [{ ...short, rest: 'write_off' }]);
  await receive('299');
  assert.ok((await holders()).includes('erased_members'));
  await receive('1');
  assert.deepEqual(await holders(), []);
  assert.deepEqual(memberOf(await finance.get(`/claims/${made.id}`)), [null, null, false]);
});

test('money that came first does not settle a sale that waits for its answer', async () => {
  const { sale, erase, holders, claim, answer, receive } = await openWithMember('Lindqvist');
  const made = await claim();
  await receive('396');
  await erase();
  assert.deepEqual(await holders(), KEPT);

  await answer(made, [{ saleId: sale.id, outcome: 'paid' }]);
  assert.deepEqual(await holders(), []);
});

const ENDINGS = {
  Abernathy: ['a payment with no claim at all', ({ receive }) => receive('396')],
  Castellano: [
    'a refund of everything',
    async ({ takeBack, sale, cream, pen }) => {
      await takeBack(sale, cream);
      await takeBack(sale, pen);
    },
  ],
  Drummond: [
    'closing the pharmacy',
    ({ admin }) => admin.post('/tenant/closure', { password: admin.password }),
  ],
};

for (const [surname, [what, end]] of Object.entries(ENDINGS)) {
  test(`${what} takes an erased member’s name away too`, async () => {
    const desk = await openWithMember(surname);
    await desk.erase();
    await end(desk);
    assert.deepEqual(await desk.holders(), []);
  });
}

test('a linked patient who deletes their account stays only on what the insurer still owes', async () => {
  const person = await createPerson();
  const { sale, claim, answer, receive, sellInsured, finance } = await openWithMember(
    'Featherby',
    (desk, details) => createLinkedPatient(desk, person, details),
  );
  await sellInsured({ patientId: sale.patientId });
  const made = await claim();
  await answer(made, [{ saleId: sale.id, outcome: 'paid' }]);
  await receive('396');

  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
  const { lines } = await finance.get(`/claims/${made.id}`);
  assert.deepEqual(
    lines.map(line => [line.patientName, line.memberNo]),
    [
      [null, null],
      ['Ada Featherby', 'M-Featherby'],
    ],
  );
  assert.deepEqual(await tablesThatHold(['Featherby']), KEPT);
});
