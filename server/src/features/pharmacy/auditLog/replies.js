import { z } from 'zod';
import { AuditLog } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const auditEntryReply = z
  .object({
    ...fieldsOf(AuditLog, 'id tenantId branchId actorId action entity entityId at'),
    details: z.record(z.string(), z.unknown()),
    actorName: z.string(),
    branchName: z.string().nullable(),
    patientName: z.string().nullable(),
  })
  .meta({ id: 'AuditEntry' });
