import { cartCheckSchema, safetyCheckSchema } from '@ambervial/domain/schemas/safety';
import { canWrite } from '../../../http/access.js';
import { checkCart } from './alertsOfCart.js';
import { cartCheckReply, checksReply } from './replies.js';
import { showChecks } from './showChecks.js';

export default [
  {
    call: 'POST /safety-checks',
    summary: 'The alerts that supplying these products would raise, and what could not be checked',
    access: canWrite('patients'),
    body: safetyCheckSchema,
    reply: checksReply,
    handle: ({ staff, body }) => showChecks(staff, body),
  },
  {
    call: 'POST /cart-checks',
    summary: 'Whether to ask the pharmacist before selling these products to a patient',
    access: canWrite('pos'),
    body: cartCheckSchema,
    reply: cartCheckReply,
    handle: ({ staff, body }) => checkCart(staff, body),
  },
];
