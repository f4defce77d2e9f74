import { Conflict, found } from '@ambervial/domain/errors';
import { availabilityOf } from '@ambervial/domain/products/availabilityOf';
import { inTransaction } from '../../../db/connection.js';
import { findPage } from '../../../db/findPage.js';
import { Notice, Product, StockAlert } from '../../../db/models/index.js';
import { IN_SHOP } from '../../catalogue/products/inShop.js';
import { findListedBranch } from '../../pharmacy/directory/listedBranches.js';
import { readStock } from '../../stock/ledger/readStock.js';

export const listStockAlerts = (person, { branchId, productId, ...page }) =>
  findPage(
    StockAlert.ofPerson(person),
    {
      where: { ...(branchId && { branchId }), ...(productId && { productId }) },
      order: ['branchId', 'productId'],
    },
    page,
  );

export const waitForStock = async (person, { branchId, productId }) => {
  const branch = await findListedBranch(branchId);
  const { sellLoose } = found(
    await Product.ofTenant(branch).findOne({ where: { id: productId, ...IN_SHOP } }),
  );
  const stock = await readStock(branch, [productId], { onHand: true });
  if (availabilityOf({ ...stock.get(productId), sellLoose }) !== 'out') {
    throw new Conflict('recalls.alreadyInStock');
  }

  const alert = { profileId: person.id, branchId, productId };
  await inTransaction(async () => {
    await Notice.destroy({ where: { ...alert, kind: 'back_in_stock' } });
    await StockAlert.bulkCreate([alert], { ignoreDuplicates: true });
  });
  return alert;
};

export const stopWaiting = async (person, { branchId, productId }) => {
  await StockAlert.ofPerson(person).destroy({ where: { branchId, productId } });
};
