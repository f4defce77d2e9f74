import { z } from 'zod';
import { Patient, Prescription, Product } from '../../../db/models/index.js';
import { fieldsOf, id, instant } from '../../../http/replies.js';

export const owingReply = z
  .object({
    id,
    prescriptionId: id,
    branchId: id,
    ...fieldsOf(Prescription, 'patientId validUntil'),
    patientName: z.string(),
    ...fieldsOf(Patient, 'phone'),
    product: z.object(fieldsOf(Product, 'id name strength form packSize')),
    units: z.int(),
    owedUnits: z.int(),
    unitsInStock: z.int(),
    awaitsStock: z.boolean(),
    told: z.boolean(),
    since: instant,
  })
  .meta({ id: 'Owing' });

export const owingCountsReply = z.object({ open: z.int(), inStock: z.int() });

export const newOwingsReply = z.object({ id });
