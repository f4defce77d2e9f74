import { isDeepStrictEqual } from 'node:util';
import { handedOverIn } from '@ambervial/domain/balances/debtsOf';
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

/** Keeps what has been paid for a delivery so far, so that no colleague asks for it again or overlooks it. */
export const enterDoorPayments = ({ staff }, orderId, request) =>
  withOrder({ staff }, orderId, 'enterPayments', async order => {
    const payments = asStored(request.payments, order.currency);
    const kept = await DoorPayments.findByPk(orderId);
    // Sent again after a lost reply, they must not be owed back a second time.
    if (!isDeepStrictEqual(kept?.payments, payments)) {
      await DoorPayments.upsert({ orderId, payments, paidBack: false });
      await publishOrder(order);
    }
  });

export const payDeliveryBack = ({ staff }, orderId) =>
  withOrder({ staff }, orderId, 'payBack', async order => {
    const kept = await DoorPayments.findOne({ where: { orderId, paidBack: false } });
    if (kept) {
      await kept.update({ paidBack: true });
      const paidAmount = toMoney(handedOverIn(kept.payments), order.currency);
      await audit(staff, 'order.paidBack', order, { number: order.number, paidAmount });
      await publishOrder(order);
    }
  });
