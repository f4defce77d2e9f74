import { randomUUID } from 'node:crypto';
import { USUAL_TIMES } from '@ambervial/domain/regimens/usualTimes';
import { dispensingSchema, prescriptionSchema } from '@ambervial/domain/schemas/prescriptions';
import { addDays, HOUR_MS, inZone, MINUTE_MS } from '@ambervial/domain/time';
import { lockOrder } from '../../../server/src/features/orders/core/lockOrder.js';
import { dispense } from '../../../server/src/features/orders/dispensing/dispense.js';
import { addFiledPhoto } from '../../../server/src/features/orders/prescriptionPhotos/filedPhotos.js';
import { createPrescription } from '../../../server/src/features/patients/prescriptions/filePrescription.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { drawPrescription } from '../drawPrescription.js';
import { backdate, collect, MINUTES_A_STEP } from '../pastOrders.js';

const item = (name, units, when, { unit, ...rest }) => ({
  name,
  units,
  regimen: { unit, times: USUAL_TIMES[when] ?? [when] },
  ...rest,
});

// `writtenAgo` and `collectedAgo` are in days. A paper that `waits` has a bag on the shelf.
const PAPERS = [
  {
    patient: 'Margaret Doyle',
    prescriber: 'Dr Henry Lindqvist',
    writtenAgo: 200,
    items: [item('Losartan', 28, 'morning', { repeats: 5 })],
  },
  {
    patient: 'Samuel O’Connor',
    prescriber: 'Dr Amara Sesay',
    writtenAgo: 52,
    collectedAgo: [51, 23],
    items: [
      item('Warfarin', 28, '18:00', { repeats: 5 }),
      item('Ramipril', 28, 'morning', { unit: 'capsule', repeats: 2 }),
    ],
  },
  {
    patient: 'Ruth Adeyemi',
    prescriber: 'Dr Henry Lindqvist',
    writtenAgo: 26,
    collectedAgo: [26],
    items: [
      item('Amlodipine', 28, 'morning', { repeats: 5 }),
      item('Levothyroxine', 28, 'morning', { repeats: 5, directions: 'before breakfast' }),
    ],
  },
  {
    patient: 'Lucía De la Cruz',
    prescriber: 'Dr Priya Raman',
    writtenAgo: 12,
    collectedAgo: [12],
    items: [item('Amoxicillin', 15, 'thrice', { unit: 'capsule', isCourse: true })],
  },
  {
    patient: 'Hélène Moreau',
    prescriber: 'Dr Amara Sesay',
    writtenAgo: 174,
    collectedAgo: [22],
    hasPhoto: true,
    items: [
      {
        name: 'Alendronic acid',
        units: 4,
        repeats: 2,
        directions: 'before breakfast',
        regimen: { schedule: 'weekdays', weekdays: [7], times: ['07:00'] },
      },
    ],
  },
  {
    patient: 'Hélène Moreau',
    prescriber: 'Dr Priya Raman',
    writtenAgo: 2,
    collectedAgo: [1],
    hasPhoto: true,
    items: [item('Indapamide', 28, 'morning', { repeats: 5 })],
  },
  {
    patient: 'Walter Kowalski',
    prescriber: 'Dr Priya Raman',
    writtenAgo: 1,
    waits: true,
    items: [item('Atorvastatin', 56, 'bedtime', { repeats: 2 })],
  },
  {
    patient: 'Samuel O’Connor',
    prescriber: 'Dr Amara Sesay',
    writtenAgo: 2,
    hasPhoto: true,
    items: [
      item('Clarithromycin', 14, 'twice', { isCourse: true }),
      item('Metformin', 56, 'twice', { repeats: 5, directions: 'with food' }),
    ],
  },
];

export default async ({ harbour, staff: { pharmacist, cashier }, productNamed, recordNamed }) => {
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

  for (const paper of PAPERS) {
    const prescription = await file(paper);
    if (paper.hasPhoto) {
      const boxes = prescription.items.map(({ product }) => ({ product, qty: 1 }));
      const bytes = await drawPrescription(paper.patient, morningOf(paper.writtenAgo), boxes);
      await addFiledPhoto(pharmacist, prescription.id, { id: randomUUID(), bytes });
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
