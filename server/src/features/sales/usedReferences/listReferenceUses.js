import { cast, col, fn, Op, where } from 'sequelize';
import { Sale } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

const MOST_SHOWN = 3;

const keyOf = reference => fn('reference_key', reference);

export const listReferenceUses = async ({ tenantId }, reference) => {
  const sales = await Sale.findAll({
    attributes: ['receiptNo', 'at', 'allReturned', [col('branch.name'), 'branchName']],
    where: {
      prescriptionRef: { [Op.ne]: null },
      [Op.and]: where(keyOf(col('prescription_ref')), keyOf(cast(reference, 'text'))),
    },
    include: { association: 'branch', attributes: [], where: { tenantId } },
    order: [['at', 'DESC']],
    limit: MOST_SHOWN,
    raw: true,
  });
  return wholeList(sales);
};
