import { orderableQuantity } from '@ambervial/domain/orders/orderableQuantity';
import { isQuantityChanged, isRejected, offeredFor } from '@ambervial/domain/orders/suppliedLines';
import { nextQuantityOf, repeatOf } from '@ambervial/domain/prescriptions/repeats';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { Medicine, OrderLine } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { IN_SHOP } from '../../catalogue/products/inShop.js';
import { findListedBranches } from '../../pharmacy/directory/listedBranches.js';
import { readOwnPrescriptions } from '../ownPrescriptions/readOwnPrescriptions.js';

// The quantity may be mistyped on a draft, an order that was called off or a rejected line.
const isReliable = line =>
  !['draft', 'rejected', 'cancelled'].includes(line.order.status) && !isRejected(line);

const orderedAt = ({ order }) => order.submittedAt ?? order.createdAt;

/** The person's order lines for some products, the latest first. */
const linesOrderedBy = async (person, productIds) => {
  const lines = await OrderLine.findAll({
    attributes: OrderLine.BRIEF,
    where: { productId: productIds },
    include: {
      association: 'order',
      attributes: ['branchId', 'status', 'submittedAt', 'createdAt'],
      where: { profileId: person.id },
    },
  });
  return lines.sort((one, other) => orderedAt(other) - orderedAt(one));
};

const lastOrderOf = (productId, lines) => {
  const ofProduct = lines.filter(line => line.productId === productId);
  const line = ofProduct.find(isReliable);
  return line
    ? {
        branchId: line.order.branchId,
        ...quantityOf(isQuantityChanged(line) ? offeredFor(line) : line),
      }
    : { branchId: ofProduct[0]?.order.branchId, qty: 1 };
};

/**
 * How to order each medicine again whose confirmed product is still sold: its next repeat on file, or as
 * much as last time, from the person's own pharmacy if that sells it, or else from the branch that they last asked.
 */
export const listRefills = async person => {
  const medicines = await Medicine.ofPerson(person).findAll({
    attributes: ['id', 'productId'],
    include: {
      association: 'product',
      attributes: ['tenantId', 'packSize', 'sellLoose'],
      where: IN_SHOP,
    },
    order: ['id'],
  });
  const productIds = medicines.map(medicine => medicine.productId);
  const lines = await linesOrderedBy(person, productIds);
  const branches = await findListedBranches({
    id: [person.homeBranchId, ...lines.map(line => line.order.branchId)].filter(Boolean),
  });
  const prescriptions = await readOwnPrescriptions(person);

  const refills = medicines.map(({ id: medicineId, productId, product }) => {
    const item = repeatOf(prescriptions, productId);
    if (item) {
      const { branchId } = item.prescription;
      return {
        medicineId,
        productId,
        branchId,
        prescriptionItemId: item.id,
        ...nextQuantityOf(item),
      };
    }
    const last = lastOrderOf(productId, lines);
    const sellsIt = id =>
      branches.some(branch => branch.id === id && branch.tenantId === product.tenantId);
    const branchId = [person.homeBranchId, last.branchId].find(sellsIt);
    return { medicineId, productId, branchId, ...orderableQuantity(last, product) };
  });
  return wholeList(refills.filter(refill => refill.branchId));
};
