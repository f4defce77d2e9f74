import { auditQuerySchema } from '@ambervial/domain/schemas/admin';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { listAuditLogs } from './listAuditLogs.js';
import { auditEntryReply } from './replies.js';

export default [
  {
    call: 'GET /audit-logs',
    summary: 'What staff did, newest first, by branch, person, topic and dates',
    access: canRead('admin'),
    query: auditQuerySchema,
    reply: pageOf(auditEntryReply),
    handle: ({ staff, query }) => listAuditLogs(staff, query),
  },
];
