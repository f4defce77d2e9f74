import assert from 'node:assert/strict';
import { addDays } from '@ambervial/domain/time';
import { batchesOf } from '../../support/stock.js';

// An action takes a step, and gives the `{qty, looseQty}` that it should add to the stock of the step's product,
// or undefined if it was refused. What it passes to `first` or `later` runs as a step of its own, at once or after others.

export const NO_CHANGE = {};

export const less = ({ qty = 0, looseQty = 0 }) => ({ qty: -qty, looseQty: -looseQty });

export const oneOf = (options, dice) => options[dice % options.length];

/** Gives the reply, or undefined where a rule refused the call. Any other answer fails the test. */
export const tryTo = async (client, path, body, method = 'post') => {
  const reply = await client.attempt[method](path, body);
  assert.ok([200, 201, 409, 422].includes(reply.status), `${path} answered ${reply.status}`);
  assert.notEqual(reply.body.code, 'errors.invalid', JSON.stringify(reply.body));
  return reply.status < 300 ? reply.body : undefined;
};

export const someBatch = async ({ shop, product, dice }) => {
  const batches = await batchesOf(shop.inventory, product);
  return oneOf(
    batches.filter(batch => batch.qty + batch.looseQty > 0),
    dice,
  );
};

export const someLot = (product, dice) =>
  product.tracking === 'lot' && {
    batchNo: `L${dice % 3}`,
    expiry: addDays('2099-01-01', dice % 3),
  };

/** Costs that do not divide evenly. */
export const someCost = dice => oneOf(['4.70', '1.2345', '55', '0.07', '9.99'], dice);
