import { z } from 'zod';
import { BalanceEntry } from '../../../db/models/index.js';
import { fieldsOf, pageOf } from '../../../http/replies.js';

export const owingPartiesReply = pageOf(z.object(fieldsOf(BalanceEntry, 'party')));
