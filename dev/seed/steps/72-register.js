import { randomUUID } from 'node:crypto';
import { USUAL_TIMES } from '@ambervial/domain/regimens/usualTimes';
import { dispensingSchema, prescriptionSchema } from '@ambervial/domain/schemas/prescriptions';
import { addDays } from '@ambervial/domain/time';
import { Supplier } from '../../../server/src/db/models/index.js';
import { createProduct } from '../../../server/src/features/catalogue/products/saveProduct.js';
import { dispense } from '../../../server/src/features/orders/dispensing/dispense.js';
import { sellCartOrOrder } from '../../../server/src/features/orders/handover/sellCartOrOrder.js';
import { createPrescription } from '../../../server/src/features/patients/prescriptions/filePrescription.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { bookDelivery } from '../../../server/src/features/purchasing/deliveries/bookDelivery.js';
import { checkBalance } from '../../../server/src/features/sales/controlledRegister/checkBalance.js';
import { correctEntry } from '../../../server/src/features/sales/controlledRegister/correctEntry.js';
import { destroyUnits } from '../../../server/src/features/sales/controlledRegister/destroyUnits.js';
import { listEntries } from '../../../server/src/features/sales/controlledRegister/readEntries.js';

const CABINET = [
  {
    name: 'Morphine sulfate',
    strength: '10 mg',
    form: 'Tablets',
    price: '14.00',
    batchNo: 'MS4417',
  },
  { name: 'Oxycodone', strength: '5 mg', form: 'Capsules', price: '16.80', batchNo: 'OX2093' },
  { name: 'Methylphenidate', strength: '10 mg', form: 'Tablets', price: '12.60', batchNo: 'MP781' },
];

const withId = details => ({ id: randomUUID(), ...details });

/** Three controlled products: one with a supply, a destruction and a correction, and one that counts short. */
export default async ({
  harbour,
  staff: { pharmacist, cashier, procurement },
  suppliers,
  recordNamed,
}) => {
  const [branch] = harbour.branches;
  const branchId = branch.id;
  const today = todayAt(branch);
  const supplierId = suppliers[1].id;
  const patientId = recordNamed('Joseph Mwangi').id;

  const lines = [];
  for (const { batchNo, ...details } of CABINET) {
    const { id } = await createProduct(
      procurement,
      withId({ ...details, packSize: 28, controlled: true }),
    );
    lines.push({ productId: id, batchNo, expiry: addDays(today, 700), qty: 8, costPrice: '7.40' });
  }
  await Supplier.update({ address: '40 Commercial Street' }, { where: { id: supplierId } });
  await bookDelivery(procurement, withId({ supplierId, invoiceNo: 'AG-55187', lines }));
  const [{ productId }, oxycodone] = lines;

  const { items } = await createPrescription(
    pharmacist,
    patientId,
    prescriptionSchema.parse(
      withId({
        prescriber: 'Dr Priya Raman',
        issuedOn: today,
        items: [{ productId, units: 14, regimen: { times: USUAL_TIMES.twice } }],
      }),
    ),
  );
  const order = await dispense(
    pharmacist,
    dispensingSchema.parse(
      withId({ branchId, patientId, lines: [{ prescriptionItemId: items[0].id }] }),
    ),
  );
  const sale = await sellCartOrOrder(
    cashier,
    withId({
      orderId: order.id,
      scanned: [],
      payments: [{ method: 'card', amount: order.total }],
      position: branch,
      collectedBy: 'Joseph Mwangi',
      idChecked: true,
    }),
  );
  const [supply] = (await listEntries(branch, { productId, latestFirst: true, limit: 1 })).items;

  await destroyUnits(
    { staff: pharmacist },
    withId({
      batchId: sale.allocations[0].batchId,
      units: 2,
      reason: 'Blister crushed',
      witnessName: 'Dana Reyes, inspector',
    }),
  );
  await correctEntry(
    pharmacist,
    supply.id,
    withId({ collectedBy: 'Grace Mwangi', reason: 'His wife collected it' }),
  );
  await checkBalance(pharmacist, withId({ branchId, productId, countedUnits: 208 }));
  await checkBalance(
    pharmacist,
    withId({ branchId, productId: oxycodone.productId, countedUnits: 223 }),
  );
};
