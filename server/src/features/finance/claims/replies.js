import { ANSWERS } from '@ambervial/domain/insurance/claims';
import { z } from 'zod';
import { Claim, ClaimLine, Sale } from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';

export const unclaimedReply = z.object({
  saleCount: z.int(),
  total: decimal,
  hasMore: z.boolean(),
});

export const listedClaim = z.object({
  ...fieldsOf(Claim, 'id insurerId branchIds number from to date firstTotal cancelReason'),
  reference: z.string(),
  insurerName: z.string(),
  status: z.enum(['waiting', 'answered', 'cancelled']),
  saleCount: z.int(),
  total: decimal,
  waiting: decimal,
  paid: decimal,
  writtenOff: decimal,
  rebilled: decimal,
});

const line = z.object({
  ...fieldsOf(ClaimLine, 'saleId branchId date amount paid rest reason version'),
  ...fieldsOf(Sale, 'receiptNo patientId'),
  patientName: z.string().nullable(),
  memberNo: z.string().nullable(),
  isErased: z.boolean().meta({ description: 'Its member is named only until it is settled' }),
  outcome: z.enum([...ANSWERS, 'waiting', 'refunded']),
  unpaid: decimal,
});

export const claimReply = listedClaim.extend({ lines: z.array(line) }).meta({ id: 'Claim' });
