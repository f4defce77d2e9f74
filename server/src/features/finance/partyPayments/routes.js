import { paymentCancellationSchema } from '@ambervial/domain/schemas/balances';
import { supplierPaymentSchema } from '@ambervial/domain/schemas/suppliers';
import { canRead, canWrite } from '../../../http/access.js';
import { supplierPaymentReply } from './replies.js';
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
];
