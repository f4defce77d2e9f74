import { z } from 'zod';
import { Consent, Look } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

const atPharmacy = z.object({ program: z.string(), pharmacyName: z.string() });

export const ownSharingReply = z.object({
  consents: z.array(
    atPharmacy.extend({
      ...fieldsOf(Consent, 'enrollmentId subject sharedAt'),
      branchName: z.string(),
    }),
  ),
  looks: z.array(
    atPharmacy.extend({ ...fieldsOf(Look, 'id subject place at'), staffName: z.string() }),
  ),
});
