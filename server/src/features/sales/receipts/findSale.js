import { branchesOf, branchIdsOf, branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { Sale, SaleAllocation } from '../../../db/models/index.js';
import { readZoneHistory } from '../../pharmacy/branches/zoneHistory.js';
import { readReceiptNames } from '../../pharmacy/settings/receiptDetails.js';
import { presentSale } from './presentSale.js';

/** The batches that a sale took its units from, the first to expire first. */
const findAllocations = async saleId => {
  const allocations = await SaleAllocation.findAll({
    where: { saleId },
    include: { association: 'batch', attributes: ['batchNo', 'expiry'] },
    order: [['batch', 'expiry'], 'batchId'],
    raw: true,
    nest: true,
  });
  return allocations.map(({ batch, ...allocation }) => ({ ...allocation, ...batch }));
};

export const findSale = async (staff, id) => {
  const sale = found(
    await Sale.scope('itemised').findOne({
      where: { id, branchId: branchIdsOf(staff) },
      include: [
        { association: 'cashier', include: 'formerNames' },
        { association: 'patient', attributes: ['id', 'fullName'] },
      ],
    }),
  );
  const patient = roleCan(staff.role, 'read', 'patientLookup') ? sale.patient : null;
  return presentSale(
    {
      ...sale.get({ plain: true }),
      patientId: patient?.id ?? null,
      patientName: patient?.fullName ?? null,
      allocations: await findAllocations(id),
    },
    {
      ...(await readReceiptNames(staff.tenant, branchOf(staff, sale.branchId), sale.at)),
      cashierName: sale.cashier.nameAt(sale.at),
      zoneAt: await readZoneHistory(branchesOf(staff, sale.branchId)),
    },
  );
};
