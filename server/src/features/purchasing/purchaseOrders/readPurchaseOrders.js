import { branchIdsOf } from '@ambervial/domain/branchReach';
import { checkVersion } from '@ambervial/domain/checkVersion';
import { found } from '@ambervial/domain/errors';
import { toCost, toMoney } from '@ambervial/domain/money';
import {
  checkStep,
  costOfLines,
  OPEN_STATUSES,
} from '@ambervial/domain/procurement/purchaseOrders';
import { PurchaseOrder } from '../../../db/models/index.js';
import { queryRow, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

const productFields = sql`
  'name', p.name, 'strength', p.strength, 'form', p.form, 'packSize', p.pack_size, 'barcode', p.barcode,`;

const purchaseOrdersOf = (staff, { branchId, withProducts }) => sql`
  SELECT o.id, o.number, o.branch_id, o.supplier_id, o.status, o.version, o.note, o.created_at, o.submitted_at,
    (SELECT name FROM suppliers WHERE id = o.supplier_id) AS supplier_name,
    (SELECT json_agg(json_build_object('productId', l.product_id, ${when(withProducts, productFields)}
        'qty', l.qty, 'received', l.received, 'unitCost', CASE WHEN l.has_cost THEN l.unit_cost::text END) ORDER BY l.position)
     FROM purchase_order_lines l ${when(withProducts, sql`JOIN products p ON p.id = l.product_id`)}
     WHERE l.purchase_order_id = o.id) AS lines
  FROM purchase_orders o
  WHERE o.tenant_id = ${staff.tenantId} AND o.branch_id = ANY(${branchIdsOf(staff, branchId)})`;

const withTotal = (staff, order) => {
  const { currency } = staff.tenant;
  const lines = order.lines.map(line => ({
    ...line,
    unitCost: line.unitCost && toCost(line.unitCost, currency),
  }));
  return { ...order, lines, total: toMoney(costOfLines(lines), currency) };
};

export const findPurchaseOrder = async (staff, id) =>
  withTotal(
    staff,
    found(await queryRow(sql`${purchaseOrdersOf(staff, { withProducts: true })} AND o.id = ${id}`)),
  );

/** Locks an order until commit, and refuses if it has changed since `version` or its status does not allow the step. */
export const lockForStep = async (staff, id, step, version) => {
  found(await PurchaseOrder.findOne({ where: { id, branchId: branchIdsOf(staff) }, lock: true }));
  const order = await findPurchaseOrder(staff, id);
  checkVersion(order, version, 'procurement.changed');
  checkStep(order, step);
  return order;
};

export const listPurchaseOrders = (staff, { branchId, supplierId, open, ...page }) =>
  queryPage(
    sql`${purchaseOrdersOf(staff, { branchId })}
      ${when(supplierId, sql`AND o.supplier_id = ${supplierId}`)}
      ${when(open !== undefined, sql`AND (o.status = ANY(${OPEN_STATUSES})) = ${open}`)}`,
    { by: ['number'], descending: true, toItem: order => withTotal(staff, order) },
    page,
  );
