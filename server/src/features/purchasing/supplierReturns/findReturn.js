import { found } from '@ambervial/domain/errors';
import { SupplierReturn } from '../../../db/models/index.js';

const LINES = {
  association: 'lines',
  separate: true,
  order: ['position'],
  include: [
    { association: 'delivery', attributes: ['invoiceNo'] },
    { association: 'batch', include: { association: 'product', attributes: ['name', 'strength'] } },
  ],
};

const presentLine = line => {
  const { productId, batchNo, expiry, product } = line.batch;
  const invoiceNo = line.delivery?.invoiceNo ?? null;
  return { ...line.get(), ...product.get(), productId, batchNo, expiry, invoiceNo };
};

export const findReturn = async (staff, id) => {
  const sent = found(
    await SupplierReturn.ofBranches(staff).findByPk(id, {
      include: ['supplier', 'membership', LINES],
    }),
  );
  return {
    ...sent.get(),
    supplierName: sent.supplier.name,
    staffName: sent.membership.staffName,
    lines: sent.lines.map(presentLine),
  };
};
