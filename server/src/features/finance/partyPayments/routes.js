import { paymentCancellationSchema } from '@ambervial/domain/schemas/balances';
import { insurerPaymentSchema } from '@ambervial/domain/schemas/insurers';
import { supplierPaymentSchema } from '@ambervial/domain/schemas/suppliers';
import { canRead, canWrite } from '../../../http/access.js';
import { cancelInsurerPayment, findInsurerPayment, takeInsurerPayment } from './insurerPayments.js';
import { insurerPaymentReply, supplierPaymentReply } from './replies.js';
import { cancelSupplierPayment, findSupplierPayment, paySupplier } from './supplierPayments.js';

export default [
  {
    call: 'POST /supplier-payments',
    summary: 'Records a payment to a supplier',
    access: canWrite('finance'),
    creates: true,
    body: supplierPaymentSchema,
    reply: supplierPaymentReply,
    handle: ({ staff, body }) => paySupplier(staff, body),
  },
  {
    call: 'GET /supplier-payments/:id',
    summary: 'One payment to a supplier',
    access: canRead('procurement'),
    reply: supplierPaymentReply,
    handle: ({ staff, params }) => findSupplierPayment(staff, params.id),
  },
  {
    call: 'POST /supplier-payments/:id/cancel',
    summary: 'Undoes a mistaken payment, with a reason',
    access: canWrite('finance'),
    body: paymentCancellationSchema,
    reply: supplierPaymentReply,
    handle: ({ staff, params, body }) => cancelSupplierPayment(staff, params.id, body),
  },
  {
    call: 'POST /insurer-payments',
    summary: 'Records money from an insurer, before or after its answers are booked',
    access: canWrite('finance'),
    creates: true,
    body: insurerPaymentSchema,
    reply: insurerPaymentReply,
    handle: ({ staff, body }) => takeInsurerPayment(staff, body),
  },
  {
    call: 'GET /insurer-payments/:id',
    summary: 'One payment from an insurer',
    access: canRead('finance'),
    reply: insurerPaymentReply,
    handle: ({ staff, params }) => findInsurerPayment(staff, params.id),
  },
  {
    call: 'POST /insurer-payments/:id/cancel',
    summary: 'Undoes a mistaken payment, with a reason',
    access: canWrite('finance'),
    body: paymentCancellationSchema,
    reply: insurerPaymentReply,
    handle: ({ staff, params, body }) => cancelInsurerPayment(staff, params.id, body),
  },
];
