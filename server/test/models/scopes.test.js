import assert from 'node:assert/strict';
import { test } from 'node:test';
import { literal } from 'sequelize';
import { everyPage } from '../../src/db/everyPage.js';
import { findPage } from '../../src/db/findPage.js';
import { AuditLog, Supplier } from '../../src/db/models/index.js';
import { createBranch, createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const walk = async (model, options) => {
  const rows = [];
  for await (const items of everyPage(page => findPage(model, options, { ...page, limit: 2 }))) {
    rows.push(...items);
  }
  return rows;
};

test('a condition cannot widen a scope, and a scope cannot go without its value', async () => {
  const [own, other] = await Promise.all([createPharmacy(), createPharmacy()]);
  const where = { tenantId: other.tenant.id };
  await Supplier.create({ ...where, name: 'Northline' });
  const scoped = Supplier.ofTenant({ tenantId: own.tenant.id });

  assert.equal(await scoped.count({ where }), 0);
  assert.deepEqual(await scoped.update({ name: 'Taken' }, { where }), [0]);
  assert.equal(await scoped.destroy({ where }), 0);
  await assert.rejects(Supplier.ofTenant({}).findAll(), /undefined/);
});

test('pages give each row once, whatever the letters of its key', async () => {
  const tenantId = (await createPharmacy()).tenant.id;
  const names = ['A $1', "B'); --", 'C \\ :name', 'D ? $$', 'E "é"', 'F', 'G'];
  await Supplier.bulkCreate(names.map(name => ({ tenantId, name })));

  const rows = await walk(Supplier.ofTenant({ tenantId }), { order: ['name', 'id'] });
  assert.deepEqual(
    rows.map(({ name }) => name),
    names,
  );
});

test('pages merge branches in order, down to the microsecond', async () => {
  const { tenant, branch, admin } = await createPharmacy();
  const branches = [branch, await createBranch(tenant, { name: 'Hillside' })];
  const actions = ['0', '1', '2', '3', '4', '5', '6'];
  await AuditLog.bulkCreate(
    actions.map(action => ({
      tenantId: tenant.id,
      branchId: branches[Number(action % 3 === 0)].id,
      actorId: admin.membershipId,
      action,
      entity: 'branch',
      entityId: branch.id,
      details: {},
      at: literal(`'2027-01-01 12:00:00.00000${action}Z'`),
    })),
  );

  const rows = await walk(AuditLog.ofBranches({ branches }), {
    parts: branches.map(({ id }) => ({ branchId: id })),
    include: 'branch',
    order: ['at', 'id'],
    descending: true,
  });
  assert.deepEqual(
    rows.map(({ action }) => action),
    actions.toReversed(),
  );
});
