import { branchOf } from '@ambervial/domain/branchReach';
import { chargesToAdd } from '@ambervial/domain/procurement/charges';
import { planDelivery } from '@ambervial/domain/procurement/planDelivery';
import { checkSupplier, checkWithinOrder } from '@ambervial/domain/procurement/receiveOnOrder';
import { createOnce } from '../../../db/createOnce.js';
import { Delivery } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { postEntry } from '../../balances/entries/postEntry.js';
import { audit } from '../../identity/audit/audit.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { findRecallsOf } from '../../stock/ledger/recalledLots.js';
import { auditStep } from '../purchaseOrders/advancePurchaseOrder.js';
import { findPurchaseOrder, lockForStep } from '../purchaseOrders/readPurchaseOrders.js';
import { findSupplier } from '../suppliers/readSuppliers.js';
import { findDelivery } from './readDeliveries.js';
import {
  addCharges,
  countOnOrder,
  productsOf,
  publishDelivery,
  refuseSecondInvoice,
  saveDeliveryLines,
  stockLines,
} from './saveDelivery.js';

const oweSupplier = (staff, delivery) =>
  postEntry(staff, {
    party: 'supplier',
    partyId: delivery.supplierId,
    branchId: delivery.branchId,
    kind: 'invoice',
    documentId: delivery.id,
    reference: delivery.invoiceNo,
    date: delivery.invoiceDate,
    dueDate: delivery.dueDate,
    amount: delivery.total,
  });

const createDelivery = async (staff, request, order) => {
  const branch = branchOf(staff, order?.branchId ?? request.branchId);
  const supplier = await findSupplier(staff, request.supplierId);
  checkSupplier(order, supplier.id);
  const { lines, ...invoice } = planDelivery(request, {
    supplier,
    order,
    products: await productsOf(staff, request.lines),
    today: todayAt(branch),
    currency: staff.tenant.currency,
  });
  const details = { ...invoice, id: request.id, branchId: branch.id, supplierId: supplier.id };

  const stocked = await stockLines(staff, details, lines, order);
  // The series makes bookings take turns, so the second of two sees the first one's invoice.
  const number = await nextNumber(staff.tenantId, 'delivery');
  await refuseSecondInvoice(details);
  const delivery = await Delivery.create({
    ...details,
    number,
    tenantId: staff.tenantId,
    purchaseOrderId: order?.id,
    membershipId: staff.id,
  });
  await saveDeliveryLines(delivery, stocked);
  await addCharges(staff, delivery, chargesToAdd([], details), { at: delivery.at });
  await oweSupplier(staff, delivery);

  if (order) {
    await countOnOrder(order, { id: delivery.id, after: lines });
    await auditStep(staff, order, 'receive');
  } else {
    await audit(staff, 'delivery.booked', delivery, { number, supplierName: supplier.name });
  }
  await publishDelivery(delivery);
};

/** Adds the `recalledLots`, which must stay off the shelf, to what `find` gives. */
const bookOnce = async ({ id, lines }, { sameAs, book, find }) => ({
  ...(await createOnce({ id, sameAs, find, create: () => book().then(find) })),
  recalledLots: await findRecallsOf(lines),
});

export const bookDelivery = (staff, { version, ...request }) =>
  bookOnce(request, {
    sameAs: [staff.tenantId, request],
    find: () => findDelivery(staff, request.id),
    book: async () => {
      const { purchaseOrderId: orderId } = request;
      const order = orderId && (await lockForStep(staff, orderId, 'receive', version));
      await createDelivery(staff, request, order);
    },
  });

/** A receipt is a delivery that keeps within its order. It gives the order as it then stands. */
export const bookReceipt = (staff, orderId, { id, version, lines, ...invoice }) =>
  bookOnce(
    { id, lines },
    {
      sameAs: [staff.tenantId, orderId, lines, ...Object.entries(invoice)],
      find: () => findPurchaseOrder(staff, orderId),
      book: async () => {
        const order = await lockForStep(staff, orderId, 'receive', version);
        checkWithinOrder(order, lines);
        await createDelivery(staff, { ...invoice, id, lines, supplierId: order.supplierId }, order);
      },
    },
  );
