import { found } from '@ambervial/domain/errors';
import { toCost, toMoney } from '@ambervial/domain/money';
import { sumCharges } from '@ambervial/domain/procurement/charges';
import { cast, col, fn, Op, where } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Delivery, Supplier } from '../../../db/models/index.js';

export const PRODUCT_FIELDS = [
  'name',
  'strength',
  'form',
  'packSize',
  'barcode',
  'otherBarcodes',
  'tracking',
  'taxRate',
];

const STAFF = { association: 'membership', attributes: ['staffName'] };
const HEADING = [
  { association: 'supplier', attributes: ['name'] },
  { association: 'purchaseOrder', attributes: ['number'] },
];
const LINES = {
  association: 'lines',
  separate: true,
  order: ['position'],
  include: [
    { association: 'product', attributes: PRODUCT_FIELDS },
    { association: 'batch', attributes: ['batchNo', 'expiry', 'costPrice'] },
  ],
};
const CORRECTIONS = {
  association: 'corrections',
  separate: true,
  order: ['at'],
  include: [{ ...STAFF }],
};

const inMoney = (record, names, currency) => ({
  ...record,
  ...Object.fromEntries(names.map(name => [name, toMoney(record[name], currency)])),
});

const describeHeading = ({ supplier, purchaseOrder, ...delivery }, currency) => ({
  ...inMoney(delivery, ['discount', 'net', 'tax', 'total'], currency),
  supplierName: supplier.name,
  purchaseOrderNumber: purchaseOrder?.number ?? null,
});

const describeLine = ({ batch, ...line }, currency) => ({
  ...line,
  batchNo: batch.batchNo,
  expiry: batch.expiry,
  costPrice: toCost(line.costPrice, currency),
  unitCost: toCost(batch.costPrice, currency),
  value: toCost(line.value, currency),
});

const withStaffName = record => ({ ...record, staffName: record.membership?.staffName ?? null });

export const findDelivery = async (staff, id) => {
  const { currency } = staff.tenant;
  const stored = await Delivery.ofBranches(staff).findByPk(id, {
    include: [...HEADING, STAFF, LINES, CORRECTIONS, 'charges'],
  });
  const delivery = found(stored).toJSON();
  return {
    ...withStaffName(describeHeading(delivery, currency)),
    lines: delivery.lines.map(line => describeLine(line, currency)),
    taxes: sumCharges(delivery.charges).map(rate => inMoney(rate, ['net', 'tax'], currency)),
    corrections: delivery.corrections.map(withStaffName),
  };
};

const contains = (key, column, text) =>
  where(
    fn('strpos', fn(key, col(column)), fn('nullif', fn(key, cast(text, 'text')), '')),
    Op.gt,
    0,
  );

// The suppliers are found first, since a name's key is too slow to work out for each delivery.
const mentions = async (staff, q) => {
  const suppliers = await Supplier.ofTenant(staff).findAll({
    attributes: ['id'],
    where: { [Op.and]: contains('name_key', 'name', q) },
  });
  return {
    [Op.or]: [
      { supplierId: suppliers.map(({ id }) => id) },
      contains('invoice_key', 'invoice_no', q),
    ],
  };
};

export const listDeliveries = async (staff, { branchId, supplierId, q, ...page }) => {
  const mentioned = q && (await mentions(staff, q));
  const { items, nextCursor } = await findPage(
    Delivery.ofBranches(staff, branchId),
    {
      // Numbers are indexed by tenant.
      where: { tenantId: staff.tenantId, ...(supplierId && { supplierId }), ...mentioned },
      include: HEADING,
      order: ['number'],
      descending: true,
    },
    page,
  );
  const { currency } = staff.tenant;
  return { items: items.map(item => describeHeading(item.toJSON(), currency)), nextCursor };
};
