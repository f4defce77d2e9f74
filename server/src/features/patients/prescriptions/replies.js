import { ITEM_STATUSES } from '@ambervial/domain/prescriptions/draws';
import { z } from 'zod';
import {
  Prescription,
  PrescriptionItem,
  PrescriptionPhoto,
  Product,
} from '../../../db/models/index.js';
import { fieldsOf, instant } from '../../../http/replies.js';

const status = z.enum(ITEM_STATUSES);

const regimen = z.object({
  unit: z.string(),
  unitsPerDose: z.number(),
  unitsByTime: z.record(z.string(), z.number()),
  steps: z.array(z.object({ days: z.int().nullish(), unitsPerDose: z.number() })),
  maxPerDay: z.number().nullish(),
  schedule: z.string(),
  times: z.array(z.string()),
  weekdays: z.array(z.int()),
  everyDays: z.int().nullish(),
  daysOn: z.int().nullish(),
  daysOff: z.int().nullish(),
});

const product = z.object(
  fieldsOf(Product, 'id name genericName strength form packSize controlled'),
);

export const prescriptionItemReply = z
  .object({
    ...fieldsOf(
      PrescriptionItem,
      'id prescriptionId productId units repeats daysSupply isCourse directions cancelled',
    ),
    name: z.string(),
    product,
    lastSubstitute: product.nullable(),
    regimen: regimen.nullable(),
    status,
    suppliedUnits: z.int(),
    waitingUnits: z.int(),
    unitsLeft: z.int(),
    owedUnits: z.int(),
    repeatsLeft: z.int(),
    lastSuppliedAt: instant.nullable(),
  })
  .meta({ id: 'PrescriptionItem' });

/** What the patient may see too. */
export const prescriptionFields = {
  ...fieldsOf(Prescription, 'id tenantId patientId prescriber issuedOn validUntil'),
  status,
  items: z.array(prescriptionItemReply),
};

export const prescriptionReply = z
  .object({
    ...prescriptionFields,
    ...fieldsOf(Prescription, 'version changeReason createdAt'),
    photos: z.array(
      z.object({ ...fieldsOf(PrescriptionPhoto, 'id width height'), path: z.string() }),
    ),
    twinId: fieldsOf(Prescription, 'id').id.nullable(),
  })
  .meta({ id: 'Prescription' });

export const prescriberReply = z.object({ name: z.string() });
