import { randomUUID } from 'node:crypto';
import { USUAL_TIMES } from '@ambervial/domain/regimens/usualTimes';
import { dispensingSchema, prescriptionSchema } from '@ambervial/domain/schemas/prescriptions';
import { addDays, HOUR_MS, inZone, MINUTE_MS } from '@ambervial/domain/time';
import { lockOrder } from '../../server/src/features/orders/core/lockOrder.js';
import { dispense } from '../../server/src/features/orders/dispensing/dispense.js';
import { addFiledPhoto } from '../../server/src/features/orders/prescriptionPhotos/filedPhotos.js';
import { createPrescription } from '../../server/src/features/patients/prescriptions/filePrescription.js';
import { todayAt } from '../../server/src/features/pharmacy/branches/todayAt.js';
import { asUpload } from './asUpload.js';
import { drawPrescription } from './drawPrescription.js';
import { backdate, collect, MINUTES_A_STEP } from './pastOrders.js';

export const item = (name, units, when, { unit, ...rest }) => ({
  name,
  units,
  regimen: { unit, times: USUAL_TIMES[when] ?? [when] },
  ...rest,
});

/** `writtenAgo` and `collectedAgo` are in days. A paper that `waits` has a bag on the shelf. */
export const filePapers = async (
  { harbour, staff: { pharmacist, cashier }, productNamed, recordNamed },
  papers,
) => {
  const [branch] = harbour.branches;
  const morningOf = days =>
    inZone(Date.now(), branch.timeZone).minus({ days }).set({ hour: 10 }).toJSDate();

  const file = ({ patient, prescriber, writtenAgo, items }) =>
    createPrescription(
      pharmacist,
      recordNamed(patient).id,
      prescriptionSchema.parse({
        id: randomUUID(),
        prescriber,
        issuedOn: addDays(todayAt(branch), -writtenAgo),
        items: items.map(({ name, ...rest }) => ({ ...rest, productId: productNamed(name).id })),
      }),
    );

  const dispenseAll = async ({ patientId, items }) => {
    const lines = items.map(({ id }) => ({ prescriptionItemId: id }));
    const request = { id: randomUUID(), branchId: branch.id, patientId, lines };
    await dispense(pharmacist, dispensingSchema.parse(request));
    return lockOrder(request.id);
  };

  for (const paper of papers) {
    const prescription = await file(paper);
    if (paper.hasPhoto) {
      const boxes = prescription.items.map(({ product }) => ({ product, qty: 1 }));
      const bytes = await drawPrescription(paper.patient, morningOf(paper.writtenAgo), boxes);
      await addFiledPhoto(pharmacist, prescription.id, { id: randomUUID(), file: asUpload(bytes) });
    }
    for (const dispensedAt of (paper.collectedAgo ?? []).map(morningOf)) {
      const order = await dispenseAll(prescription);
      const at = new Date(Number(dispensedAt) + MINUTES_A_STEP * MINUTE_MS);
      await collect({ order, cashier, at });
      await backdate(order.id, dispensedAt);
    }
    if (paper.waits) {
      await backdate((await dispenseAll(prescription)).id, new Date(Date.now() - HOUR_MS));
    }
  }
};
