import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { z } from 'zod';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { loadCases } from '../access/loadCases.js';
import { withServer } from '../support/withServer.js';
import { edgeValues } from './support/edgeValues.js';
import { spoilersOf } from './support/spoiledRequests.js';
import { withinBudget } from './support/withinBudget.js';
import { sendParts, workingRequest } from './support/workingRequest.js';

// Each round has its own seed, so more rounds search further and a failure can be repeated.
const ROUNDS = Number(process.env.BAD_INPUT_ROUNDS ?? 1);
const EDGES_PER_ROUND = 3;
const DRAWS_FOR_A_VALID_ONE = 12;
const VALIDATOR_CODES = ['errors.invalid', 'errors.unreadable'];
const BRIEFLY = {
  depth: 5,
  maxArrayLength: 2,
  maxStringLength: 60,
  breakLength: Infinity,
  compact: true,
};

const [routes, cases] = await Promise.all([loadFromFeatures('routes.js'), loadCases()]);
withServer();

/** Generators of extreme requests that the route's schemas accept, so that they reach its use case. */
const extremesOf = (route, working) =>
  ['query', 'body']
    .filter(part => route[part])
    .flatMap(part => {
      const schema = z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' });
      const values = edgeValues(schema, working[part], working.ids);
      const drawUpTo = draws =>
        values.chain(value =>
          draws === 1 || route[part].safeParse(value).success
            ? fc.constant({ [part]: value })
            : drawUpTo(draws - 1),
        );
      return Array(EDGES_PER_ROUND).fill(drawUpTo(DRAWS_FOR_A_VALID_ONE));
    });

/** Checks that a reply is a success or a refusal in words, and gives the refusal's code. */
const refusalIn = ({ status, text }, label) => {
  assert.ok(status < 500, `${label} answered ${status} ${text}`);
  if (status < 400) {
    return undefined;
  }
  const { code, message } = JSON.parse(text);
  assert.ok(
    code && message && !message.includes(code),
    `${label} was refused without words: ${text}`,
  );
  return code;
};

// A route that both sides use takes another path for staff.
const callersOf = ({ allow }) =>
  new Set(allow.includes('customer') ? ['customer', allow.at(-1)] : [allow.at(-1)]);

for (const [route, who] of routes.flatMap(one =>
  [...callersOf(cases[one.call])].map(caller => [one, caller]),
)) {
  test(`${route.call}, as ${who}, answers bad and extreme input quickly, and never with a failure of its own`, async () => {
    let working;
    let changes;
    let hasWritten;

    const stage = async () => {
      working = await workingRequest(route, cases[route.call], who);
      changes = [...spoilersOf(route, working), ...extremesOf(route, working)];
      hasWritten = false;
    };

    const send = async (round, turn) => {
      const seed = crc32(`${route.call} ${round} ${turn}`);
      const [change] = fc.sample(fc.noBias(changes[turn]), { seed, numRuns: 1 });
      const label = inspect(change, BRIEFLY);
      const reply = await withinBudget(label, () => sendParts({ ...working, ...change }));
      return refusalIn(reply, label);
    };

    await stage();
    // Spoiling a request that is refused anyway would test nothing.
    const { status, text } = await sendParts(working);
    assert.ok(status < 300, `The working request answered ${status} ${text}`);
    hasWritten = working.method !== 'GET';

    for (let round = 0; round < ROUNDS; round += 1) {
      for (const turn of changes.keys()) {
        let refusal = await send(round, turn);
        // An earlier write may have used the rows up.
        if (hasWritten && refusal && !VALIDATOR_CODES.includes(refusal)) {
          await stage();
          refusal = await send(round, turn);
        }
        hasWritten ||= !refusal && working.method !== 'GET';
      }
    }
  });
}
