import { handedOverIn } from '@ambervial/domain/balances/debtsOf';
import { Conflict } from '@ambervial/domain/errors';
import { exactMoney, toMoney } from '@ambervial/domain/money';
import { DoorPayments } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { withOrder } from '../core/lockOrder.js';
import { publishOrder } from '../core/publishOrder.js';

const asStored = (payments, currency) =>
  payments.map(({ method, amount, paymentRef, insurerId }) => ({
    method,
    amount: exactMoney(amount, currency, 'payments'),
    ...(paymentRef && { paymentRef }),
    ...(insurerId && { insurerId }),
  }));

const withoutPaidBack = (payments, paidBack) =>
  paidBack.reduce((left, { method, amount }) => {
    const index = left.findIndex(payment => payment.method === method && payment.amount === amount);
    return index < 0 ? left : left.toSpliced(index, 1);
  }, payments);

/** Keeps what has been paid for a delivery so far, so that no colleague asks for it again or overlooks it. */
export const enterDoorPayments = ({ staff }, orderId, request) =>
  withOrder({ staff }, orderId, 'enterPayments', async order => {
    const paidBack = (await DoorPayments.findByPk(orderId))?.paidBack ?? [];
    // A tablet sends its whole list, perhaps long after some of it went back.
    const payments = withoutPaidBack(asStored(request.payments, order.currency), paidBack);
    await DoorPayments.upsert({ orderId, payments, paidBack });
    await publishOrder(order);
  });

/** Refuses an `amount` other than what is owed, since a late payment may have raised that. */
export const payDeliveryBack = ({ staff }, orderId, { amount }) =>
  withOrder({ staff }, orderId, 'payBack', async order => {
    const door = await DoorPayments.findByPk(orderId);
    const owed = handedOverIn(door?.payments ?? []);
    if (owed.eq(0)) {
      return;
    }
    if (!owed.eq(amount)) {
      throw new Conflict('orders.refusal.changed');
    }
    await door.update({ payments: [], paidBack: [...door.paidBack, ...door.payments] });
    const paidAmount = toMoney(owed, order.currency);
    await audit(staff, 'order.paidBack', order, { number: order.number, paidAmount });
    await publishOrder(order);
  });
