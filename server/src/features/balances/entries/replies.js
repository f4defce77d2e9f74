import { AGES } from '@ambervial/domain/balances/ageing';
import { z } from 'zod';
import { decimal } from '../../../http/replies.js';

export const balanceReply = z.object({
  balance: decimal,
  overdue: decimal,
  ageing: z.object(Object.fromEntries(AGES.map(age => [age, decimal]))).meta({ id: 'Ageing' }),
});
