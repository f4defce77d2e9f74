import { z } from 'zod';
import { decimal, id, instant, plainDate } from '../../../http/replies.js';
import { partyPaymentReply } from '../partyPayments/replies.js';

export const repaymentReply = partyPaymentReply
  .extend({
    patientId: id,
    patientName: z.string().nullable(),
    rounding: decimal,
    balanceAfter: decimal,
  })
  .meta({ id: 'PatientPayment' });

export const debtWriteOffReply = z
  .object({
    id,
    patientId: id,
    amount: decimal,
    standing: decimal.meta({ description: 'What refunds and a cancellation have left of it' }),
    reason: z.string().nullable(),
    staffName: z.string(),
    date: plainDate,
    at: instant,
  })
  .meta({ id: 'PatientWriteOff' });
