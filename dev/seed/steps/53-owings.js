import { randomUUID } from 'node:crypto';
import { USUAL_TIMES } from '@ambervial/domain/regimens/usualTimes';
import { dispensingSchema } from '@ambervial/domain/schemas/prescriptions';
import { dispense } from '../../../server/src/features/orders/dispensing/dispense.js';
import { oweItems } from '../../../server/src/features/orders/owings/oweItems.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { makeSale } from '../../../server/src/features/sales/till/makeSale.js';

/** An owing that awaits stock, one that can be supplied, and a paper that was signed off at the till as RX-118. */
export default async ({ harbour, staff: { pharmacist }, productNamed, recordNamed }) => {
  const [branch] = harbour.branches;
  const requestFor = (patient, product, details, units) => {
    const item = { id: randomUUID(), productId: productNamed(product).id, ...details };
    return dispensingSchema.parse({
      id: randomUUID(),
      branchId: branch.id,
      patientId: recordNamed(patient).id,
      prescription: {
        id: randomUUID(),
        prescriber: 'Dr Priya Raman',
        issuedOn: todayAt(branch),
        items: [item],
      },
      lines: [{ prescriptionItemId: item.id, units }],
    });
  };

  const puffs = { unit: 'puff', unitsPerDose: 2, schedule: 'as_needed', maxPerDay: 8 };
  await oweItems(
    pharmacist,
    requestFor('Joseph Mwangi', 'Salbutamol', { units: 2, regimen: puffs }),
  );
  const twoMonths = { units: 56, repeats: 2, regimen: { times: USUAL_TIMES.morning } };
  await dispense(pharmacist, requestFor('Jean-Baptiste N’Diaye', 'Ezetimibe', twoMonths, 40));

  await makeSale(pharmacist, {
    id: randomUUID(),
    branchId: branch.id,
    lines: [{ productId: productNamed('Indapamide').id, qty: 1 }],
    scanned: [],
    prescriptionRef: 'RX-118',
    payments: [{ method: 'cash', amount: '10' }],
    position: branch,
  });
};
