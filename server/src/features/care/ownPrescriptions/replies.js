import { z } from 'zod';
import { id } from '../../../http/replies.js';
import { prescriptionFields, prescriptionItemReply } from '../../patients/prescriptions/replies.js';

export const ownPrescriptionReply = z
  .object({
    ...prescriptionFields,
    tenantName: z.string(),
    branchId: id.nullable(),
    items: z.array(prescriptionItemReply.extend({ orderedUnits: z.int(), inShop: z.boolean() })),
  })
  .meta({ id: 'OwnPrescription' });
