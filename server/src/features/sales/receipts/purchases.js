import { everyPage } from '../../../db/everyPage.js';
import { findPage } from '../../../db/findPage.js';
import { ClaimLine, Payment, Refund, Sale } from '../../../db/models/index.js';
import { keepMembers } from '../insuredSales/queries.js';

const toRefund = ({ at, reason, total, rounding, payments }) => ({
  at,
  reason,
  total,
  ...(Number(rounding) !== 0 && { rounding }),
  payments: payments.map(({ method, amount }) => ({ method, amount })),
});

const toPurchase = ({ branch, items, payments, refunds, ...sale }) => ({
  at: sale.at,
  pharmacy: branch.tenant.publicName,
  branch: branch.name,
  receiptNo: sale.receiptNo,
  orderId: sale.orderId,
  currency: branch.tenant.currency,
  discount: sale.discount,
  tax: sale.tax,
  total: sale.total,
  ...(Number(sale.rounding) !== 0 && { rounding: sale.rounding }),
  items: items.map(({ name, qty, looseQty, total }) => ({ name, qty, looseQty, total })),
  payments: payments.map(({ method, amount, paymentRef }) => ({ method, amount, paymentRef })),
  refunds: refunds.length > 0 ? refunds.map(toRefund) : null,
});

/** Sales as their customer may see them. */
export async function* readPurchases(where) {
  const listed = { attributes: ['id'], where, order: ['at', 'id'], raw: true };
  for await (const rows of everyPage(page => findPage(Sale, listed, page))) {
    const sales = await Sale.scope('itemised').findAll({
      where: { id: rows.map(({ id }) => id) },
      include: [{ association: 'branch', include: 'tenant' }],
    });
    yield* sales.map(sale => toPurchase(sale.get({ plain: true })));
  }
}

/**
 * The sales stay, without the typed text: a policy number or a phone number names the customer too. What an unsettled
 * claim needs is set aside first.
 */
export const clearSaleTexts = async ofCustomer => {
  const [, sales] = await Sale.update(
    { paymentRef: null, prescriptionRef: null },
    { where: ofCustomer, returning: ['id'] },
  );
  const where = { saleId: sales.map(({ id }) => id) };
  await keepMembers(where.saleId);
  await Payment.update({ paymentRef: null }, { where });
  await Refund.update({ reason: '' }, { where });
  await ClaimLine.update({ reason: null }, { where });
};
