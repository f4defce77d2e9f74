import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '@ambervial/domain/roles';
import { createApp } from '../../src/app.js';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { createClient } from '../support/client.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { withServer } from '../support/withServer.js';
import { loadCases } from './loadCases.js';
import { stageCase } from './stageCase.js';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

const [routes, cases] = await Promise.all([loadFromFeatures('routes.js'), loadCases()]);
const server = withServer();

test('a route that declares no access rule cannot be mounted', () => {
  assert.throws(
    () => createApp(server.config, [{ call: 'GET /open', handle: () => ({}) }]),
    /declares no access rule/,
  );
});

test('every mounted route has an access case', () => {
  assert.deepEqual(routes.map(route => route.call).sort(), Object.keys(cases).sort());
});

const stage = async (call, accessCase, who) => {
  const { pharmacy, customer, caller, method, path, body, hides } = await stageCase(
    call,
    accessCase,
    who,
  );
  const sent = body instanceof FormData ? [...body] : { ...body, id: undefined };

  const sendAs = async client => {
    const reply = await client.attempt[method](path, body);
    return {
      status: reply.status,
      text: Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body),
    };
  };
  return {
    pharmacy,
    customer,
    caller,
    hides,
    sendAs,
    namesRow: who !== 'anyone' && UUID.test(path + JSON.stringify(sent)),
  };
};

const strangersTo = async (who, { tenant }, { tenantWide, openToCustomers }) => {
  if (who === 'customer') {
    return openToCustomers ? {} : { 'another person': await createPerson() };
  }
  const strangers = { 'another tenant': (await createPharmacy())[who] };
  if (!tenantWide) {
    strangers['another branch'] = await createStaff(
      { tenant, branch: await createBranch(tenant, { name: 'Elsewhere' }) },
      who,
    );
  }
  return strangers;
};

const checkOthersAreRefused = async (call, accessCase) => {
  const { pharmacy, customer, caller, sendAs } = await stage(
    call,
    accessCase,
    accessCase.allow.at(-1),
  );
  const statusFor = async client => (await sendAs(client)).status;

  assert.equal(await statusFor(createClient()), 401, 'no token');
  assert.equal(await statusFor(caller.with({ token: 'made-up' })), 401, 'a made-up token');

  const allowedRole = ROLES.find(role => accessCase.allow.includes(role));
  if (allowedRole) {
    for (const who of [...ROLES, 'customer'].filter(name => !accessCase.allow.includes(name))) {
      assert.equal(await statusFor({ ...pharmacy, customer }[who]), 403, who);
    }
    const staff = pharmacy[allowedRole];
    assert.equal(
      await statusFor(customer.with({ membershipId: staff.membershipId })),
      403,
      'a borrowed membership',
    );
    await staff.membership.update({ active: false });
    assert.equal(await statusFor(staff), 403, 'a deactivated membership');
  }
};

const checkOnlyOwnerGetsThrough = async (call, accessCase, who) => {
  const { pharmacy, caller, hides, namesRow, sendAs } = await stage(call, accessCase, who);
  const isPersonal =
    accessCase.allow.length === 1 && who === 'customer' && !accessCase.openToCustomers;
  const strangers = hides || namesRow ? await strangersTo(who, pharmacy, accessCase) : {};
  if (isPersonal && (hides || namesRow)) {
    strangers['their pharmacy’s admin'] = pharmacy.admin;
  }

  for (const [name, stranger] of Object.entries(strangers)) {
    const { status, text } = await sendAs(stranger);
    const isHidden = status === 404 || (hides && status < 300 && !text.includes(hides));
    assert.ok(isHidden, `as ${who}, ${name} got ${status} ${text.slice(0, 300)}`);
  }
  const { status, text } = await sendAs(caller);
  assert.ok(
    status < 300 && text.includes(hides ?? ''),
    `${who} got ${status} ${text.slice(0, 300)}`,
  );
};

for (const [call, accessCase] of Object.entries(cases)) {
  test(`${call} is for ${accessCase.allow.join(', ')}, on their own rows`, async () => {
    await Promise.all([
      accessCase.allow.includes('anyone') || checkOthersAreRefused(call, accessCase),
      ...accessCase.allow.map(who => checkOnlyOwnerGetsThrough(call, accessCase, who)),
    ]);
  });
}
