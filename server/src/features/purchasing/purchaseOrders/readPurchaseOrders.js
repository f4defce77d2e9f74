import { checkVersion } from '@ambervial/domain/checkVersion';
import { found } from '@ambervial/domain/errors';
import { toCost } from '@ambervial/domain/money';
import { priceOrder } from '@ambervial/domain/procurement/priceOrder';
import { checkStep, OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { PurchaseOrder } from '../../../db/models/index.js';

const SUPPLIER_NAME = { association: 'supplier', attributes: ['name'] };
const PRODUCT_LABEL = {
  association: 'product',
  attributes: [
    'name',
    'strength',
    'form',
    'packSize',
    'barcode',
    'otherBarcodes',
    'tracking',
    'taxRate',
  ],
};
const DELIVERIES = {
  association: 'deliveries',
  separate: true,
  where: { status: { [Op.ne]: 'cancelled' } },
  order: ['number'],
};

/** An order in the shape that the rules in domain/ and the replies take. */
const describeOrder = (stored, { currency }) => {
  const { supplier, ...order } = stored.toJSON();
  const lines = order.lines.map(({ product, hasCost, unitCost, ...line }) => ({
    ...line,
    ...product,
    unitCost: hasCost ? toCost(unitCost, currency) : null,
  }));
  return priceOrder({ ...order, supplierName: supplier.name, lines }, currency);
};

export const findPurchaseOrder = async (staff, id) => {
  const order = await PurchaseOrder.ofBranches(staff).findByPk(id, {
    include: [
      SUPPLIER_NAME,
      { association: 'lines', include: [PRODUCT_LABEL] },
      { ...DELIVERIES, include: ['lines'] },
    ],
    order: [['lines', 'position']],
  });
  return describeOrder(found(order), staff.tenant);
};

export const lockPurchaseOrder = async (staff, id) => {
  found(await PurchaseOrder.ofBranches(staff).findByPk(id, { lock: true }));
  return findPurchaseOrder(staff, id);
};

/** Locks an order until commit, and refuses if it has changed since `version` or its status does not allow the step. */
export const lockForStep = async (staff, id, step, version) => {
  const order = await lockPurchaseOrder(staff, id);
  checkVersion(order, version, 'procurement.changed');
  checkStep(order, step);
  return order;
};

export const listPurchaseOrders = async (staff, { branchId, supplierId, open, ...page }) => {
  const { items, nextCursor } = await findPage(
    PurchaseOrder.ofBranches(staff, branchId),
    {
      where: {
        // Numbers are indexed by tenant.
        tenantId: staff.tenantId,
        ...(supplierId && { supplierId }),
        ...(open !== undefined && { status: { [open ? Op.in : Op.notIn]: OPEN_STATUSES } }),
      },
      include: [
        SUPPLIER_NAME,
        { association: 'lines', separate: true, order: ['position'] },
        DELIVERIES,
      ],
      order: ['number'],
      descending: true,
    },
    page,
  );
  return { items: items.map(order => describeOrder(order, staff.tenant)), nextCursor };
};
