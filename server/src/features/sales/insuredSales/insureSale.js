import { insuredLines } from '@ambervial/domain/insurance/insuredLines';
import { paidIn } from '@ambervial/domain/sales/settle';
import { isInsurer } from '@ambervial/domain/sales/shareRefund';
import { Cover } from '../../../db/models/index.js';
import { findAcceptedInsurer } from '../../balances/insurers/readInsurers.js';

const withInsurer = async (staff, payment, cover) => {
  const { id, name } = await findAcceptedInsurer(staff, payment.insurerId);
  const memberNo = cover?.insurerId === id ? cover.memberNo : null;
  return { ...payment, insurerName: name, paymentRef: payment.paymentRef ?? memberNo };
};

/**
 * Gives a sale's priced `lines` with what insurance pays of each, and its settled `payments` with the insurer's name
 * and the member number. A sale that names no insurer stays as it is, and costs no statement.
 */
export const insureSale = async (staff, lines, payments, { patientId, uncovered }) => {
  if (!payments.some(payment => payment.insurerId)) {
    return { lines, payments };
  }
  const cover = patientId && (await Cover.findByPk(patientId, { raw: true }));
  const named = [];
  for (const payment of payments) {
    named.push(payment.insurerId ? await withInsurer(staff, payment, cover) : payment);
  }
  const amount = paidIn(payments.filter(isInsurer));
  return {
    lines: insuredLines({ lines, amount, uncovered }, staff.tenant.currency),
    payments: named,
  };
};
