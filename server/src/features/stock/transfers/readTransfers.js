import { branchIdsOf, branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { missingOf } from '@ambervial/domain/stock/planArrival';
import { sumQuantities } from '@ambervial/domain/stock/quantity';
import { col, Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { Branch, Transfer, TransferLine } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { markRecalled } from '../ledger/recalledLots.js';

const ARRIVED_SHORT = {
  [Op.or]: {
    receivedQty: { [Op.lt]: col('qty') },
    receivedLooseQty: { [Op.lt]: col('loose_qty') },
  },
};

const HEADING = [
  { association: 'fromBranch', attributes: ['name'] },
  { association: 'toBranch', attributes: ['name'] },
  { association: 'sender', attributes: ['staffName'] },
  { association: 'closer', attributes: ['staffName'] },
  { association: 'lines', where: ARRIVED_SHORT, separate: true },
];

const transfersOf = (staff, branchId) => {
  const branchIds = branchIdsOf(staff, branchId);
  return Transfer.within({
    tenantId: staff.tenantId,
    [Op.or]: { fromBranchId: branchIds, toBranchId: branchIds },
  });
};

const describeTransfer = transfer => {
  const { fromBranch, toBranch, sender, closer, lines, ...fields } = transfer.get({ plain: true });
  const missing = sumQuantities(lines.map(missingOf));
  return {
    ...fields,
    fromName: fromBranch.name,
    toName: toBranch.name,
    sentByName: sender.staffName,
    closedByName: closer?.staffName ?? null,
    missingQty: missing.qty,
    missingLooseQty: missing.looseQty,
  };
};

const describeLine = ({ batch, ...line }) => {
  const { productId, batchNo, expiry, packSize, costPrice, supplierId, receivedAt, product } =
    batch;
  const lot = { productId, batchNo, expiry, packSize, costPrice, supplierId, receivedAt };
  return { ...line, ...lot, name: product.name, strength: product.strength };
};

export const linesOfTransfer = async transferId => {
  const lines = await TransferLine.findAll({
    where: { transferId },
    include: {
      association: 'batch',
      include: { association: 'product', attributes: ['name', 'strength'] },
    },
    order: [
      ['batch', 'product', 'sortName'],
      ['batch', 'productId'],
      ['batch', 'expiry'],
      'batchId',
    ],
  });
  return markRecalled(lines.map(line => describeLine(line.get())));
};

export const listTransfers = async (staff, { branchId, ...page }) => {
  const { items, nextCursor } = await findPage(
    transfersOf(staff, branchId),
    { include: HEADING, order: ['number'], descending: true },
    page,
  );
  return { items: items.map(describeTransfer), nextCursor };
};

export const findTransfer = async (staff, id) => ({
  ...describeTransfer(found(await transfersOf(staff).findByPk(id, { include: HEADING }))),
  lines: await linesOfTransfer(id),
});

/** Staff may send to any of the pharmacy's branches, also those that they cannot look into. */
export const listDestinations = async (staff, { branchId }) =>
  wholeList(
    await Branch.ofTenant(staff).findAll({
      attributes: ['id', 'name'],
      where: { id: { [Op.ne]: branchOf(staff, branchId).id } },
      order: ['name'],
    }),
  );
