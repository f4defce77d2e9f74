import { OFFER_KINDS } from '@ambervial/domain/refills/offers';
import { z } from 'zod';
import { Medicine, Product } from '../../../db/models/index.js';
import { fieldsOf, id, instant } from '../../../http/replies.js';
import { prescriptionItemReply } from '../../patients/prescriptions/replies.js';

export const offerReply = prescriptionItemReply
  .pick({ regimen: true, isCourse: true, daysSupply: true, directions: true })
  .extend({
    ...fieldsOf(Product, 'name strength form'),
    id,
    productId: id,
    kind: z.enum(OFFER_KINDS),
    units: z.int(),
    // Null where the units are not doses, as with an inhaler.
    unit: z.string().nullable(),
    medicine: z.object(fieldsOf(Medicine, 'id name strength')).nullable(),
    fingerprint: z.string(),
    at: instant,
  })
  .meta({ id: 'MedicineOffer' });
