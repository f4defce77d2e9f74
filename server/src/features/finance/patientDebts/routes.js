import { cancellationSchema } from '@ambervial/domain/schemas/balances';
import {
  debtWriteOffSchema,
  repaymentCancellationSchema,
  repaymentSchema,
} from '@ambervial/domain/schemas/credit';
import { formatQuery } from '@ambervial/domain/schemas/fields';
import { receiptPrinterChoice } from '@ambervial/domain/schemas/printing';
import { printJobReply } from '../../../documents/printJobs/printJob.js';
import { canRead, canWrite } from '../../../http/access.js';
import { cancelDebtWriteOff, findDebtWriteOff, writeDebtOff } from './debtWriteOffs.js';
import { repaymentPdf } from './repaymentPdf.js';
import { cancelRepayment, findRepayment, takeRepayment } from './repayments.js';
import { debtWriteOffReply, repaymentReply } from './replies.js';

export default [
  {
    call: 'POST /patient-payments',
    summary: 'Takes a payment of up to what a patient owes',
    access: canWrite('pos', 'finance'),
    creates: true,
    body: repaymentSchema,
    reply: repaymentReply,
    handle: ({ staff, body }) => takeRepayment(staff, body),
  },
  {
    call: 'GET /patient-payments/:id',
    summary: 'One payment by a patient, or its receipt as a PDF',
    access: canRead('credit'),
    query: formatQuery('pdf'),
    reply: repaymentReply,
    file: 'application/pdf',
    handle: async call => {
      const payment = await findRepayment(call.staff, call.params.id);
      return call.query.format === 'pdf' ? repaymentPdf(call.staff, payment, call) : payment;
    },
  },
  {
    call: 'GET /patient-payments/:id/print-job',
    summary: 'A payment’s receipt, drawn for a receipt printer',
    access: canRead('credit'),
    query: receiptPrinterChoice,
    reply: printJobReply,
    handle: async ({ staff, params, query, ...reader }) =>
      repaymentPdf(staff, await findRepayment(staff, params.id), { ...reader, ...query }),
  },
  {
    call: 'POST /patient-payments/:id/cancel',
    summary: 'Undoes a mistaken payment, with a reason. A cashier needs approval',
    access: canWrite('pos', 'finance'),
    body: repaymentCancellationSchema,
    reply: repaymentReply,
    handle: ({ staff, params, body }) => cancelRepayment(staff, params.id, body),
  },
  {
    call: 'POST /patient-write-offs',
    summary: 'Gives up some or all of what a patient owes at the caller’s branches',
    access: canWrite('finance'),
    creates: true,
    body: debtWriteOffSchema,
    reply: debtWriteOffReply,
    handle: ({ staff, body }) => writeDebtOff(staff, body),
  },
  {
    call: 'GET /patient-write-offs/:id',
    summary: 'One write-off of a patient’s debt',
    access: canRead('credit'),
    reply: debtWriteOffReply,
    handle: ({ staff, params }) => findDebtWriteOff(staff, params.id),
  },
  {
    call: 'POST /patient-write-offs/:id/cancel',
    summary: 'Makes a debt that was written off owed again, with a reason',
    access: canWrite('finance'),
    body: cancellationSchema,
    reply: debtWriteOffReply,
    handle: ({ staff, params, body }) => cancelDebtWriteOff(staff, params.id, body),
  },
];
