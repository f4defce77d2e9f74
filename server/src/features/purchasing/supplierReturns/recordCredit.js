import { creditsToAdd } from '@ambervial/domain/procurement/charges';
import { ReturnCredit } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** Records, under today's date, how the credit for a return's `lines` differs from what it was until now. */
export const recordCredit = async (sent, lines) => {
  const where = { supplierReturnId: sent.id };
  const credits = creditsToAdd(
    await ReturnCredit.findAll({ where, raw: true }),
    lines.map(line => ({ ...line, branchId: line.delivery?.branchId ?? sent.branchId })),
  );
  const businessDate = todayAt(await sent.getBranch());
  await ReturnCredit.bulkCreate(credits.map(credit => ({ ...credit, ...where, businessDate })));
};
