import { z } from 'zod';
import { Insurer } from '../../../db/models/index.js';
import { decimal, fieldsOf, pageOf } from '../../../http/replies.js';
import { balanceReply } from '../entries/replies.js';

const forFinanceOnly = shape => z.object(shape).partial().shape;

const listedInsurer = z.object({
  ...fieldsOf(Insurer, 'id name providerNo phone email address archived'),
  ...forFinanceOnly(balanceReply.shape),
});

export const insurerList = pageOf(listedInsurer).extend(forFinanceOnly({ totals: balanceReply }));

export const insurerReply = listedInsurer
  .extend(forFinanceOnly({ unclaimed: decimal, waiting: decimal, toReceive: decimal }))
  .meta({ id: 'Insurer' });
