import { z } from 'zod';
import { ACCOUNTS } from '../books/accounts.js';
import { optional, text } from './fields.js';

/** An account that is left out keeps its code, and a blank one loses it. */
export const accountCodesSchema = z.object(
  Object.fromEntries(ACCOUNTS.map(account => [account, optional(text(40))])),
);
