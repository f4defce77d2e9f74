import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { openCount } from '../support/stocktakes.js';
import { withServer } from '../support/withServer.js';

withServer();

const countSixUnbooked = async () => {
  const pharmacy = await createPharmacy();
  const shelf = await openCount(pharmacy, {});
  await shelf.count({ A: 6 });
  return { ...shelf, inventory: pharmacy.inventory };
};

test('the review asks whether a delivery was counted, and posts the last answer', async () => {
  const shelf = await countSixUnbooked();
  await shelf.deliver(10);
  const [question] = await shelf.questions();

  assert.deepEqual(
    [question.document.type, question.delta, question.choices, question.allowedQty],
    ['purchaseOrder', 10, [10, 6, 0], 6],
  );
  await shelf.answer(question, 10);
  assert.equal((await shelf.inventory.get(shelf.path)).shortQty, 4);
  await shelf.answer(question, 0);
  assert.equal((await shelf.inventory.get(shelf.path)).overQty, 6);
  assert.deepEqual(await shelf.post(), { A: 16 });
});

test('a recount settles a question, and an answer to it is then refused', async () => {
  const shelf = await countSixUnbooked();
  await shelf.deliver(6);
  const [question] = await shelf.questions();
  const attempt = qty => shelf.answer(question, qty, shelf.inventory.attempt);

  await assertRefused(attempt(5), 409, 'stock.countsChanged');
  await shelf.answer(question, 0);
  await shelf.count({ A: 7 });

  await assertRefused(attempt(6), 409, 'stock.countsChanged');
  assert.deepEqual(await shelf.questions(), []);
  assert.deepEqual(await shelf.post(), { A: 7 });
});

test('a stocktake is not posted past a question or an answer that came after its review', async () => {
  const shelf = await countSixUnbooked();
  const { inventory, path } = shelf;
  const postAfter = async change => {
    const { version, questions } = await inventory.get(path);
    await change();
    return inventory.attempt.post(`${path}/post`, { version, questions });
  };
  const answer = async () => shelf.answer((await shelf.questions())[0], 0);

  await assertRefused(
    postAfter(() => shelf.deliver(6)),
    409,
    'stock.countsChanged',
  );
  await assertRefused(postAfter(answer), 409, 'stock.countsChanged');
  assert.equal((await postAfter(() => shelf.sell(1))).status, 200);
  assert.deepEqual(await shelf.readBooks(), { A: 11 });
});
