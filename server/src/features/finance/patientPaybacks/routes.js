import { repaymentSchema } from '@ambervial/domain/schemas/credit';
import { canWrite } from '../../../http/access.js';
import { repaymentReply } from '../patientDebts/replies.js';
import { payCreditBack } from './payCreditBack.js';

export default [
  {
    call: 'POST /patient-paybacks',
    summary: 'Pays back up to a patient’s unused credit, as a payment below zero',
    access: canWrite('credit'),
    creates: true,
    body: repaymentSchema,
    reply: repaymentReply,
    handle: ({ staff, body }) => payCreditBack(staff, body),
  },
];
