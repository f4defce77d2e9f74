import { z } from 'zod';
import { plainDate } from '../../../http/replies.js';

export const packReply = z.object({ batchNo: z.string().nullish(), expiry: plainDate.nullish() });
