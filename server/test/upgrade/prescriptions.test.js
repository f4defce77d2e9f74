import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PrescriptionPhoto } from '../../src/db/models/index.js';
import { createPatient } from '../support/patients.js';
import { dispense, drawOf, handOver, itemOf, prescribe } from '../support/prescriptions.js';
import { staffAs, withRelease } from './support/withRelease.js';

withRelease('0.2.0');

test('a pharmacy gets the usual validity, and its orders’ photos still open', async () => {
  const admin = await staffAs('admin');
  const { prescriptionMonths, controlledPrescriptionDays } = await admin.get('/tenant');
  assert.deepEqual([prescriptionMonths, controlledPrescriptionDays], [6, 28]);

  const { id, image } = await PrescriptionPhoto.unscoped().findOne();
  assert.deepEqual(await admin.get(`/prescriptions/${id}`), image);
});

test('stock that was booked before is dispensed from a split box', async () => {
  const pharmacist = await staffAs('pharmacist');
  const [branch] = (await (await staffAs('admin')).get('/branches')).items;
  const [zinc] = (await pharmacist.get('/products?q=zinc')).items;
  const patient = await createPatient({ pharmacist });
  const item = itemOf(zinc, { units: zinc.packSize + 1 });
  const { items } = await prescribe({ pharmacist, branch }, patient, [item]);

  const sale = await handOver(pharmacist, await dispense(pharmacist, patient, [drawOf(items[0])]));
  assert.deepEqual([sale.items[0].qty, sale.items[0].looseQty], [1, 1]);
});
