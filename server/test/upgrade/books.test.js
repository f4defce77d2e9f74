import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Branch, DispatchedLot, Membership, Order } from '../../src/db/models/index.js';
import { checkBooks } from '../support/books.js';
import { staffAs, withRelease } from './support/withRelease.js';

withRelease('0.2.0');

test('the books of 0.2.0 balance and agree with its reports, at each branch and in all', async () => {
  const admin = await staffAs('admin');
  const { tenantId } = await Membership.findByPk(admin.membershipId);
  const branchIds = (await Branch.findAll({ where: { tenantId } })).map(({ id }) => id);
  for (const id of branchIds) {
    await checkBooks(admin, [id]);
  }
  const accounts = await checkBooks(admin, branchIds);

  const underWay = await Order.findAll({ where: { status: 'out_for_delivery' } });
  const where = { orderId: underWay.map(({ id }) => id) };
  assert.equal(accounts.with_couriers ?? null, await DispatchedLot.sum('value', { where }));
  assert.ok(accounts.sales < 0 && accounts.stock > 0 && accounts.stock_brought_in < 0);
  assert.equal(accounts.suppliers, undefined);
});
