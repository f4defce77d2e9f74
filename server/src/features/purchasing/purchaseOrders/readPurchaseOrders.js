import { checkVersion } from '@ambervial/domain/checkVersion';
import { found } from '@ambervial/domain/errors';
import { toCost, toMoney } from '@ambervial/domain/money';
import {
  checkStep,
  costOfLines,
  OPEN_STATUSES,
} from '@ambervial/domain/procurement/purchaseOrders';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { PurchaseOrder } from '../../../db/models/index.js';

const SUPPLIER_NAME = { association: 'supplier', attributes: ['name'] };
const PRODUCT_LABEL = {
  association: 'product',
  attributes: ['name', 'strength', 'form', 'packSize', 'barcode'],
};

/** An order in the shape that the rules in domain/ and the replies take. */
const describeOrder = (stored, { currency }) => {
  const { supplier, ...order } = stored.toJSON();
  const lines = order.lines.map(({ product, hasCost, unitCost, ...line }) => ({
    ...line,
    ...product,
    unitCost: hasCost ? toCost(unitCost, currency) : null,
  }));
  return {
    ...order,
    supplierName: supplier.name,
    lines,
    total: toMoney(costOfLines(lines), currency),
  };
};

export const findPurchaseOrder = async (staff, id) => {
  const order = await PurchaseOrder.ofBranches(staff).findByPk(id, {
    include: [SUPPLIER_NAME, { association: 'lines', include: [PRODUCT_LABEL] }],
    order: [['lines', 'position']],
  });
  return describeOrder(found(order), staff.tenant);
};

/** Locks an order until commit, and refuses if it has changed since `version` or its status does not allow the step. */
export const lockForStep = async (staff, id, step, version) => {
  found(await PurchaseOrder.ofBranches(staff).findByPk(id, { lock: true }));
  const order = await findPurchaseOrder(staff, id);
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
      include: [SUPPLIER_NAME, { association: 'lines', separate: true, order: ['position'] }],
      order: ['number'],
      descending: true,
    },
    page,
  );
  return { items: items.map(order => describeOrder(order, staff.tenant)), nextCursor };
};
