import { toMoney } from '@ambervial/domain/money';
import { Delivery } from '../../../db/models/index.js';
import { listOpenCharges, readBalance } from '../../balances/entries/readBalances.js';

/** Deliveries with the `openAmount` of each. The first page brings the `totals`. */
export const listOpenInvoices = async (staff, { supplierId, branchId, ...page }) => {
  const which = { party: 'supplier', branchId, ...(supplierId && { partyId: supplierId }) };
  const { items: charges, nextCursor } = await listOpenCharges(staff, which, page);
  const deliveries = await Delivery.findAll({
    where: { id: charges.map(charge => charge.documentId) },
    include: { association: 'supplier', attributes: ['name'] },
  });

  const items = charges.map(({ documentId, openAmount }) => {
    const delivery = deliveries.find(({ id }) => id === documentId);
    return {
      ...delivery.get(),
      supplierName: delivery.supplier.name,
      openAmount: toMoney(openAmount, staff.tenant.currency),
    };
  });
  return { items, nextCursor, totals: page.cursor ? undefined : await readBalance(staff, which) };
};
