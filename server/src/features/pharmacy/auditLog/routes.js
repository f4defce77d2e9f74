import { auditQuerySchema } from '@ambervial/domain/schemas/admin';
import { canRead } from '../../../http/access.js';
import { listAuditLogs } from './listAuditLogs.js';

export default [
  {
    call: 'GET /audit-logs',
    summary: 'What staff did, newest first, by branch, person, topic and dates',
    access: canRead('admin'),
    query: auditQuerySchema,
    handle: ({ staff, query }) => listAuditLogs(staff, query),
  },
];
