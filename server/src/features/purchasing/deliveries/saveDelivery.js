import { branchOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { packsOf } from '@ambervial/domain/procurement/priceDelivery';
import { receiveOnOrder } from '@ambervial/domain/procurement/receiveOnOrder';
import { cast, col, fn, Op, where } from 'sequelize';
import { Delivery, DeliveryCharge, DeliveryLine, Product } from '../../../db/models/index.js';
import { publish } from '../../../realtime/publish.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { addStock } from '../../stock/ledger/ledger.js';
import { lastDeliveriesOf } from '../../stock/levels/queries.js';
import { saveStatus } from '../purchaseOrders/advancePurchaseOrder.js';
import { saveLines } from '../purchaseOrders/saveLines.js';

// The steps that booking a delivery and correcting one share.

export const productsOf = async (staff, lines) => {
  const id = lines.map(line => line.productId);
  const products = await Product.ofTenant(staff).findAll({ where: { id }, raw: true });
  return new Map(products.map(product => [product.id, product]));
};

export const refuseSecondInvoice = async ({ id, supplierId, invoiceNo }) => {
  const first =
    invoiceNo &&
    (await Delivery.findOne({
      where: {
        supplierId,
        id: { [Op.ne]: id },
        status: { [Op.ne]: 'cancelled' },
        [Op.and]: where(
          fn('invoice_key', col('invoice_no')),
          fn('invoice_key', cast(invoiceNo, 'text')),
        ),
      },
    }));
  if (first) {
    const values = { invoiceNo: first.invoiceNo, number: first.number };
    throw new Refusal('deliveries.invoiceTwice', values, { field: 'invoiceNo' });
  }
};

/** Puts each priced line into a batch of its own, and gives it back with its `batchId` and `formerCost`. */
export const stockLines = async (staff, delivery, lines, order) => {
  const last = await lastDeliveriesOf(lines.map(line => line.productId));
  const ordered = new Map(order?.lines.map(line => [line.productId, line.unitCost]));
  const lots = lines.map(({ productId, batchNo, expiry, unitCost, value, ...line }) => ({
    productId,
    batchNo,
    expiry,
    value,
    qty: packsOf(line),
    costPrice: unitCost,
    supplierId: delivery.supplierId,
    fromDelivery: true,
  }));
  const booked = await addStock(staff, branchOf(staff, delivery.branchId), lots, {
    reason: 'receive',
    refId: order?.id ?? delivery.id,
  });

  return lines.map((line, index) => ({
    ...line,
    batchId: booked[index].batchId,
    formerCost: last.get(line.productId).lastCost ?? ordered.get(line.productId),
  }));
};

export const saveDeliveryLines = ({ id: deliveryId }, lines) =>
  DeliveryLine.bulkCreate(
    lines.map(line => ({ ...line, deliveryId })),
    { returning: false },
  );

export const addCharges = (staff, { id: deliveryId, branchId }, charges, cause) => {
  const businessDate = todayAt(branchOf(staff, branchId));
  return DeliveryCharge.bulkCreate(
    charges.map(charge => ({ ...charge, ...cause, deliveryId, branchId, businessDate })),
    { returning: false },
  );
};

/** `change` is the delivery's `id`, with its lines `before` and `after`. */
export const countOnOrder = async (order, change) => {
  const { lines, status } = receiveOnOrder(order, change);
  await saveLines(order.id, lines);
  await saveStatus(order, { status });
};

export const publishDelivery = ({ id, branchId }) =>
  publish({ type: 'delivery.updated', deliveryId: id }, { branchId, modules: ['procurement'] });
