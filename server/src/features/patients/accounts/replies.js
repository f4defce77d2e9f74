import { z } from 'zod';
import { ErasedDebtor, Patient } from '../../../db/models/index.js';
import { decimal, fieldsOf, pageOf } from '../../../http/replies.js';
import { balanceReply } from '../../balances/entries/replies.js';

const debtor = balanceReply.extend({
  ...fieldsOf(ErasedDebtor, 'id fullName'),
  ...fieldsOf(Patient, 'phone creditLimit'),
  isErased: z.boolean(),
});

export const debtorsReply = pageOf(debtor).extend({ totals: balanceReply.optional() });

export const patientAccountReply = debtor
  .extend({
    balanceInReach: decimal.meta({ description: 'The part owed at the caller’s branches' }),
  })
  .meta({ id: 'PatientAccount' });
