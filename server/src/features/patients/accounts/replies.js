import { z } from 'zod';
import { ErasedDebtor, Patient } from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';
import { pageWithFirst } from '../../../http/withFirst.js';
import { balanceReply } from '../../balances/entries/replies.js';

const debtor = balanceReply.extend({
  ...fieldsOf(ErasedDebtor, 'id fullName'),
  ...fieldsOf(Patient, 'phone creditLimit'),
  isErased: z.boolean(),
});

export const patientAccountReply = debtor
  .extend({
    balanceInReach: decimal.meta({ description: 'The part owed at the caller’s branches' }),
  })
  .meta({ id: 'PatientAccount' });

export const debtorsReply = pageWithFirst(debtor, patientAccountReply).extend({
  totals: balanceReply.optional(),
});
