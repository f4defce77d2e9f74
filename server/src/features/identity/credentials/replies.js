import { z } from 'zod';
import { Session } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const deviceReply = z
  .object({ ...fieldsOf(Session, 'id deviceName createdAt'), isCurrent: z.boolean() })
  .meta({ id: 'Device' });
