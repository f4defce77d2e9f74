import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { jsonReply, LongBase64 } from '../../src/documents/jsonReply.js';

async function* inTurn(items) {
  yield* items;
}

test('a streamed file is what JSON.stringify would write', async () => {
  const parts = fc.array(fc.base64String());
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), parts, fc.string(), async (rows, pieces, name) => {
      const streamed = {
        at: new Date(0),
        rows: () => inTurn(rows),
        nested: async () => [{ name, text: () => new LongBase64(inTurn(pieces)) }],
      };
      const whole = { at: new Date(0), rows, nested: [{ name, text: pieces.join('') }] };
      assert.equal(
        await text(jsonReply('data.json', streamed).content),
        `${JSON.stringify(whole, null, 1)}\n`,
      );
    }),
    { seed: 1 },
  );
});
