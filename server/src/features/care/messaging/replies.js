import { z } from 'zod';
import { Message, Thread } from '../../../db/models/index.js';
import { fieldsOf, id } from '../../../http/replies.js';

export const thread = z
  .object({
    ...fieldsOf(Thread, 'id tenantId branchId orderId patientId subject activeAt'),
    ended: z.enum(['unlinked', 'closed']).nullable(),
    orderNumber: z.int().nullable(),
    members: z.array(id),
    otherNames: z.array(z.string().nullable()),
    preview: z.string().nullable(),
    unread: z.int(),
  })
  .meta({ id: 'Thread' });

export const message = z
  .object({
    ...fieldsOf(Message, 'id threadId number senderId fromStaff body at'),
    senderName: z.string().nullable(),
  })
  .meta({ id: 'Message' });

export const contact = z.object({
  patientId: id,
  branchId: id,
  pharmacyName: z.string(),
  branchName: z.string(),
  thread: thread.nullable(),
});

export const unreadCounts = z.object({ customers: z.int(), staff: z.int() });

export const colleague = z.object({ id, name: z.string(), roles: z.array(z.string()) });
