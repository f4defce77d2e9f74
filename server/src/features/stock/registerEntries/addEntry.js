import { productLabel } from '@ambervial/domain/products/productLabel';
import { RegisterEntry } from '../../../db/models/index.js';
import { publishStock } from '../ledger/publishStock.js';

/** The `{number, balance}` on which a register stands. Both are 0 before its first entry. */
export const readLastEntry = async (branchId, productId) => {
  const last = await RegisterEntry.findOne({
    attributes: ['number', 'balance'],
    where: { branchId, productId },
    order: [['number', 'DESC']],
  });
  return { number: last?.number ?? 0, balance: Number(last?.balance ?? 0) };
};

/** Adds the next line to a register, whose product the caller has locked at the branch. */
export const addEntry = async (staff, { branchId, product }, { units = 0, ...particulars }) => {
  const last = await readLastEntry(branchId, product.id);
  await RegisterEntry.create({
    ...particulars,
    tenantId: product.tenantId,
    branchId,
    productId: product.id,
    productName: productLabel(product),
    number: last.number + 1,
    units,
    balance: last.balance + units,
    membershipId: staff?.id,
    staffName: staff?.name,
  });
  await publishStock(branchId);
};
