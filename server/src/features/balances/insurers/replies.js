import { z } from 'zod';
import { Insurer } from '../../../db/models/index.js';
import { decimal, fieldsOf, pageOf } from '../../../http/replies.js';
import { balanceReply } from '../entries/replies.js';

const forFinanceOnly = shape => z.object(shape).partial().shape;

export const insurerReply = z
  .object({
    ...fieldsOf(Insurer, 'id name providerNo phone email address archived'),
    ...forFinanceOnly({
      ...balanceReply.shape,
      unclaimed: decimal,
      waiting: decimal,
      toReceive: decimal,
    }),
  })
  .meta({ id: 'Insurer' });

export const insurerList = pageOf(insurerReply).extend(forFinanceOnly({ totals: balanceReply }));
