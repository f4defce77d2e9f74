import { Conflict } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { audit } from '../../identity/audit/audit.js';
import { lockStock } from '../../stock/ledger/lockStock.js';

/** Locks a controlled product at a branch, and gives `{branchId, product, batches}`. */
export const lockRegister = async (branch, productId) => {
  const { batches } = (await lockStock(branch, [productId])).get(productId);
  const product = await findOwnProduct(branch, productId);
  if (!product.controlled) {
    throw new Conflict('register.refusal.notControlled', { name: productLabel(product) });
  }
  return { branchId: branch.id, product, batches };
};

export const auditRegister = (staff, action, { branchId, product }) =>
  audit(staff, action, { id: product.id, branchId }, { name: productLabel(product) });
