import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { because, id, optional, pageQuery, text, wholeNumber } from './fields.js';

export const THREAD_KINDS = ['customers', 'staff'];

export const threadQuerySchema = pageQuery.extend({ kind: z.enum(THREAD_KINDS).optional() });

export const staffThreadSchema = z.object({
  members: z
    .array(id)
    .max(50)
    .refine(members => members.length > 0, because('messaging.chooseSomeone')),
  subject: optional(text(120)),
});

export const newThreadSchema = staffThreadSchema
  .partial()
  .extend({ id, orderId: id.optional(), patientId: id.optional(), branchId: optional(id) })
  .refine(
    ({ orderId, patientId, members }) => [orderId, patientId, members].filter(Boolean).length === 1,
    because('messaging.orderOrMembers'),
  );

const messageNumber = wholeNumber(0, 1e9);

export const messageSchema = z.object({
  id,
  body: text(LIMITS.messageLength),
  readNumber: optional(messageNumber),
});

export const readMarkSchema = z.object({ number: messageNumber });
