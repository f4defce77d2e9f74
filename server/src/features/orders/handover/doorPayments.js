import { handedOverIn } from '@ambervial/domain/balances/debtsOf';
import { Conflict } from '@ambervial/domain/errors';
import { exactMoney, toMoney } from '@ambervial/domain/money';
import { DoorPayments, Sale } from '../../../db/models/index.js';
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

/** Each of the `others` takes out one payment of its method and amount. */
const without = (payments, others) =>
  others.reduce((left, { method, amount }) => {
    const index = left.findIndex(payment => payment.method === method && payment.amount === amount);
    return index < 0 ? left : left.toSpliced(index, 1);
  }, payments);

/** The kept payments that a tablet's request neither has nor has removed, since they were entered on another. */
const unknownTo = ({ payments, removedPayments }, door, currency) =>
  door ? without(door.payments, asStored([...payments, ...removedPayments], currency)) : [];

/** A sale's cash is net of the change, so any of it stands for all that was tendered. */
const refuseIfNotInSale = async ({ id: orderId, number, currency }, entered) => {
  const sale = await Sale.findOne({ where: { orderId }, include: 'payments' });
  const missed = without(asStored(entered, currency), asStored(sale.payments, currency));
  const hasCash = sale.payments.some(({ method }) => method === 'cash');
  if (handedOverIn(missed.filter(({ method }) => method !== 'cash' || !hasCash)).gt(0)) {
    throw new Conflict('orders.refusal.deliveredWithout', { number });
  }
};

/** Keeps what has been paid for a delivery so far, so that no colleague asks for it again or overlooks it. */
export const enterDoorPayments = ({ staff }, orderId, request) =>
  withOrder({ staff }, orderId, 'enterPayments', async order => {
    if (order.status === 'completed') {
      await refuseIfNotInSale(order, request.payments);
      return;
    }
    const door = await DoorPayments.findByPk(orderId);
    const paidBack = door?.paidBack ?? [];
    // A tablet sends its whole list, perhaps long after some of it went back.
    const own = without(asStored(request.payments, order.currency), paidBack);
    const payments = [...unknownTo({ ...request, payments: own }, door, order.currency), ...own];
    await DoorPayments.upsert({ orderId, payments, paidBack });
    await publishOrder(order);
  });

/** Drops a locked order's payments as its sale takes them over, unless the `request` for that overlooks some money. */
export const handOverDoorPayments = async (order, request) => {
  const door = await DoorPayments.findByPk(order.id);
  if (handedOverIn(unknownTo(request, door, order.currency)).gt(0)) {
    throw new Conflict('orders.refusal.paidElsewhere');
  }
  await door?.destroy();
};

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
