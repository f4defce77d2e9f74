import { z } from 'zod';
import { LinkCode, Patient } from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';

export const linkCodeReply = z.object({
  code: z.string(),
  minutes: z.int(),
  ...fieldsOf(LinkCode, 'expiresAt'),
});

export const ownLinkReply = z
  .object({
    ...fieldsOf(Patient, 'id fullName'),
    pharmacyName: z.string(),
    balance: decimal,
    currency: z.string(),
  })
  .meta({ id: 'PatientLink' });
